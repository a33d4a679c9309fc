const KEY = 'binjari.token';

export const tokenStore = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
};

// Tabs share one sign-in, so a tab starts afresh when another changes it.
window.addEventListener('storage', ({ key }) => key === KEY && window.location.reload());
