/** Only a browser can be closed or reloaded with a question first. */
export function useUnloadWarning() {}
