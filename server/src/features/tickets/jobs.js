export const ticketJobs = {};
