import { queryClient, readKey } from './cache';
import { http } from './http';
import { rememberUser } from './session';

/** Texts and e-mails come in the language that the app was last used in. */
export function shareLanguage(language) {
  if (queryClient.getQueryData(readKey('/me'))?.language === language) return;
  // If this fails, the next start or reconnection tries again.
  http.patch('/me', { language }).then(
    ({ data }) => rememberUser(data),
    () => {},
  );
}
