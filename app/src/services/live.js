import { useConnection } from '../stores/connection';
import { refreshReads } from './cache';
import { followFeeds } from './feeds';
import { onForegroundChange } from './foreground';
import { deliverPushes } from './push/delivery';
import { createSocketPushService } from './push/socketPushService';
import { probeServer } from './reachability';
import { socketUrl } from './server';
import { expireSession } from './session';
import { openSocket } from './socket';

/** Everything that runs for as long as one sign-in lasts. Returns the function that stops it. */
export function goLive(token, userId) {
  const socket = openSocket(socketUrl, token);

  const stops = [
    followFeeds(socket),
    deliverPushes(createSocketPushService(socket), userId),
    socket.on('ready', () => {
      useConnection.setState({ online: true, live: true });
      // Changes made while there was no connection were announced to nobody.
      refreshReads();
    }),
    socket.on('dropped', () => {
      const { online } = useConnection.getState();
      useConnection.setState({ live: false });
      if (online) probeServer();
    }),
    socket.on('refused', expireSession),
    onForegroundChange((foreground) => foreground && socket.check()),
    useConnection.subscribe(({ online }, before) => online && !before.online && socket.check()),
  ];

  return () => {
    stops.forEach((stop) => stop());
    socket.close();
    useConnection.setState({ live: false });
  };
}
