export const ticketPlan = {};
