import { create } from 'zustand';

/** `position` is `{lat, lng}` or null. It is neither stored nor sent. */
export const useLocation = create(() => ({ permission: null, position: null }));
