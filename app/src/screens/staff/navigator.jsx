export const staffTabs = [];
export const staffScreens = [];
