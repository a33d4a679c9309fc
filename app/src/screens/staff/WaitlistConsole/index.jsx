export const WaitlistConsoleScreen = () => null;
