export const Deals = () => null;
export const BuyTicketButton = () => null;
