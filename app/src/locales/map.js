export default {
  en: {
    title: 'Map',
    north: '↑ North',
    group_one: '{{name}} and {{count}} more, zoom in',
    group_other: '{{name}} and {{count}} more, zoom in',
    showAll: 'Show all',
  },
  ko: {
    title: '지도',
    north: '↑ 북쪽',
    group_other: '{{name}} 외 {{count}}곳, 확대',
    showAll: '전체 보기',
  },
};
