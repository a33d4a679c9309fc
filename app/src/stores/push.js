import { create } from 'zustand';

/**
 * `permission` is granted, undetermined or denied, and null until the system has been asked.
 * `explaining` is true while the app gives its reason for asking.
 * `queue` holds the notifications waiting for a dialog; the first is the one on screen.
 */
export const usePush = create(() => ({ permission: null, explaining: false, queue: [] }));
