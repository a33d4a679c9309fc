export const dinerTabs = [];
export const dinerScreens = [];
