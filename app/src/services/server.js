import { defaultOrigin } from './origin';

const origin = (process.env.EXPO_PUBLIC_API_URL || defaultOrigin).replace(/\/+$/, '');

export const apiUrl = `${origin}/api`;
export const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/push`;

/** Photos come as paths on the server. Lists ask for the size `small`. */
export const photoUrl = (path, size) =>
  path ? `${origin}${path}${size ? `?size=${size}` : ''}` : undefined;
