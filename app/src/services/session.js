import { useSession } from '../stores/session';
import { clearCache, queryClient, readKey, restoreCache } from './cache';
import { systemNotifications } from './systemNotifications';
import { tokenStore } from './tokenStore';

export const rememberUser = (user) => queryClient.setQueryData(readKey('/me'), user);

export async function restoreSession() {
  const token = await tokenStore.read();
  useSession.setState({ token });
  await (token ? restoreCache() : clearCache());
}

export async function beginSession({ token, user }) {
  await Promise.all([tokenStore.write(token), clearCache()]);
  rememberUser(user);
  useSession.setState({ token, expired: false });
}

/** Leaves nothing of this account on the device for the next one to find. */
export async function endSession({ expired = false } = {}) {
  useSession.setState({ token: null, expired });
  await Promise.allSettled([tokenStore.clear(), clearCache(), systemNotifications.clear()]);
}

/**
 * The server no longer accepts this sign-in. A write in progress is answered first, since it may be
 * the cause: deleting the account closes the socket before it replies.
 */
export function expireSession() {
  const { token } = useSession.getState();
  const stop = queryClient.getMutationCache().subscribe(expireIfIdle);
  function expireIfIdle() {
    if (queryClient.isMutating()) return;
    stop();
    if (useSession.getState().token === token) endSession({ expired: true });
  }
  expireIfIdle();
}
