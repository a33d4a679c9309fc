export const reviewsOfRecentVisits = async () => [];
