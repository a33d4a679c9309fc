import { createContext } from 'react';

/** What every screen and sheet shows under its title: the app puts the offline banner here, once. */
export const ScreenBanner = createContext(null);
