export const waitlistPlan = {};
