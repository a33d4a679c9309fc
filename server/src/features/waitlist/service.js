export const waitlistPlans = async () => [];
