export const ReviewButton = () => null;
