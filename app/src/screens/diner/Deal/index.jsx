export const DealScreen = () => null;
