export const Collections = () => null;
