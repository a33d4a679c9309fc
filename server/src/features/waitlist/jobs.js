export const waitlistJobs = {};
