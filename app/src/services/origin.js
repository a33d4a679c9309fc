import Constants from 'expo-constants';

// In development the server runs on the computer that serves the bundle.
const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const defaultOrigin = `http://${metroHost}:3000`;
