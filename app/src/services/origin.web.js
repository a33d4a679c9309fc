const { origin, hostname } = window.location;

// The server serves the web build itself; only Metro's development page is elsewhere.
export const defaultOrigin = __DEV__ ? `http://${hostname}:3000` : origin;
