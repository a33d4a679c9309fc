export const RedeemScreen = () => null;
