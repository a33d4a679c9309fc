export const WaitlistJoinScreen = () => null;
