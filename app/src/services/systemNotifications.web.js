/** A browser shows only the app's own dialog, so there is nothing to ask for or to schedule. */
export const systemNotifications = {
  permission: async () => 'granted',
  show: async () => false,
  clear: async () => {},
};
