export const Deals = () => null;
