export const LatestReviews = () => null;
