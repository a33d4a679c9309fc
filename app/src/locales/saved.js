import { SEARCH_LIMITS } from '#rules/search.js';

export default {
  en: {
    title: 'Saved',
    save: 'Save',
    remove: 'Remove from Saved',
    added: 'Saved. You can open it offline too.',
    removed: 'Removed from Saved',
    empty: 'Nothing saved yet',
    emptyText: "Tap the bookmark on a restaurant's page to keep it here, even offline.",
    find: 'Find a restaurant',
    errors: {
      too_many_saved: `You can save ${SEARCH_LIMITS.saved} restaurants. Remove one first.`,
    },
  },
  ko: {
    title: '저장한 식당',
    save: '저장',
    remove: '저장 해제',
    added: '저장했어요. 오프라인에서도 볼 수 있어요.',
    removed: '저장을 해제했어요',
    empty: '아직 저장한 식당이 없어요',
    emptyText: '식당 페이지에서 북마크를 누르면 오프라인에서도 볼 수 있어요.',
    find: '식당 찾기',
    errors: {
      too_many_saved: `식당은 ${SEARCH_LIMITS.saved}곳까지 저장할 수 있어요. 먼저 하나를 해제해 주세요.`,
    },
  },
};
