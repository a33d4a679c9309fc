export const ListRestaurantScreen = () => null;
