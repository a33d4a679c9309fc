import { addEventListener, configure } from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { SECOND } from '#rules/koreaTime.js';
import { useConnection } from '../stores/connection';
import { refreshReads } from './cache';
import { inForeground, onForegroundChange } from './foreground';
import { http } from './http';
import { backoff } from './random';

const isOnline = () => useConnection.getState().online;

/** Every call records whether the server answered, so the answer itself is of no interest. */
export const probeServer = () => http.get('/health').catch(() => {});

/** While the server is out of reach, keeps asking for it; once it is back, refreshes the screen. */
export function watchReachability() {
  let timer;
  let stopped = false;

  function probeLater(attempt) {
    clearTimeout(timer);
    if (stopped || isOnline()) return;
    timer = setTimeout(
      async () => {
        if (inForeground()) await probeServer();
        probeLater(attempt + 1);
      },
      backoff(attempt, 8 * SECOND),
    );
  }

  // Left on, NetInfo's own test would poll a third party.
  configure({ reachabilityShouldRun: () => false });

  const stops = [
    useConnection.subscribe(({ online }, before) => {
      if (online === before.online) return;
      if (online) refreshReads();
      probeLater(0);
    }),
    addEventListener(({ isConnected }) => {
      if (isConnected === false) useConnection.setState({ online: false });
      else if (!isOnline()) probeServer();
    }),
    onForegroundChange((foreground) => focusManager.setFocused(foreground)),
  ];

  return () => {
    stopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
