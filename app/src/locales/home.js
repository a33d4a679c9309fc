export default {
  en: {
    tab: 'Home',
    title: 'Binjari',
    plans: 'Your plans',
    allPlans: 'See all',
    restaurants: 'Restaurants',
    noRestaurants: 'No restaurants yet',
    noRestaurantsText: 'Restaurants appear here as soon as they open for bookings.',
    refresh: 'Check again',
  },
  ko: {
    tab: '홈',
    title: '빈자리',
    plans: '내 일정',
    allPlans: '전체 보기',
    restaurants: '식당',
    noRestaurants: '아직 등록된 식당이 없어요',
    noRestaurantsText: '예약을 받는 식당이 생기면 여기에 보여 드릴게요.',
    refresh: '다시 확인',
  },
};
