export default {
  en: {
    title: 'Discard your changes?',
    text: "What you entered hasn't been saved.",
    confirm: 'Discard',
    keep: 'Keep editing',
  },
  ko: {
    title: '작성을 그만둘까요?',
    text: '입력한 내용이 아직 저장되지 않았어요.',
    confirm: '그만두기',
    keep: '계속 작성',
  },
};
