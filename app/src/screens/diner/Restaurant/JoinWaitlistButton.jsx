export const JoinWaitlistButton = () => null;
