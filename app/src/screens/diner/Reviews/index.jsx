export const ReviewsScreen = () => null;
