import { create } from 'zustand';

/** `expired` is true after the server, rather than the user, ended the sign-in. */
export const useSession = create(() => ({ token: null, expired: false }));
