export const waitlistKinds = {};
