export const WaitlistTicketScreen = () => null;
