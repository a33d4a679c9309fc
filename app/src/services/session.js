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
