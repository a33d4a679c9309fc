import { create } from 'zustand';

/** `online`: the server answers. `live`: the socket is signed in, so feeds keep screens current. */
export const useConnection = create(() => ({ online: true, live: false }));
