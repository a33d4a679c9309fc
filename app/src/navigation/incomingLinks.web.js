// The address bar holds a link for as long as signing in takes, so there is nothing to watch.
export const watchLinks = () => {};

export const linkSource = { prefixes: [] };

export const forgetLink = () => window.history.replaceState(null, '', '/');
