export const LANGUAGES = ['en', 'ko'];

export const TABLE_TYPES = {
  hall: { en: 'Hall', ko: '홀' },
  room: { en: 'Room', ko: '룸' },
  bar: { en: 'Bar', ko: '바' },
  terrace: { en: 'Terrace', ko: '테라스' },
};

// Staff may also type cuisines, amenities and purposes of their own, which show as typed.
export const CUISINES = {
  korean: { en: 'Korean', ko: '한식' },
  barbecue: { en: 'Barbecue', ko: '고기구이' },
  sushi: { en: 'Sushi', ko: '스시' },
  japanese: { en: 'Japanese', ko: '일식' },
  chinese: { en: 'Chinese', ko: '중식' },
  italian: { en: 'Italian', ko: '이탈리안' },
  french: { en: 'French', ko: '프렌치' },
  western: { en: 'Western', ko: '양식' },
  seafood: { en: 'Seafood', ko: '해산물' },
  noodles: { en: 'Noodles', ko: '면 요리' },
  asian: { en: 'Asian', ko: '아시안' },
  vegetarian: { en: 'Vegetarian', ko: '채식' },
  cafe: { en: 'Cafe', ko: '카페' },
};

export const AMENITIES = {
  valet: { en: 'Valet', ko: '발렛' },
  parking: { en: 'Parking', ko: '주차' },
  wheelchair: { en: 'Wheelchair access', ko: '휠체어 이용' },
  kids: { en: 'Kids welcome', ko: '아이 동반' },
  pets: { en: 'Pets welcome', ko: '반려동물 동반' },
  wine: { en: 'Wine list', ko: '와인' },
  view: { en: 'View', ko: '전망' },
  wifi: { en: 'Wi-Fi', ko: '와이파이' },
};

export const PURPOSES = {
  date: { en: 'Date', ko: '데이트' },
  solo: { en: 'Solo dining', ko: '혼밥' },
  family: { en: 'Family', ko: '가족 모임' },
  business: { en: 'Business', ko: '비즈니스' },
  anniversary: { en: 'Anniversary', ko: '기념일' },
  group: { en: 'Group', ko: '단체' },
};

export const labelOf = (vocabulary, term, language) =>
  Object.hasOwn(vocabulary, term) ? vocabulary[term][language] : term;

const compact = (text) => text.normalize('NFKC').toLowerCase().replaceAll(' ', '');

/** "발렛" and "Valet" are both the term `valet`; any other text is its own term. */
export function termOf(vocabulary, text) {
  const typed = compact(text);
  const known = Object.entries(vocabulary).find(([term, { en, ko }]) =>
    [term, en, ko].map(compact).includes(typed),
  );
  return known?.[0] ?? text;
}
