import { Linking } from 'react-native';
import { systemNotifications } from '../services/systemNotifications';

const SCHEME = 'binjari://';

// A link that comes before the screens exist, at a cold start or while signed out, waits for them.
let waiting = null;
let follow = null;

function open(url) {
  if (follow) follow(url);
  else waiting = url;
}

const openPath = (path) => path && open(SCHEME + path.slice(1));

export function watchLinks() {
  openPath(systemNotifications.takeTappedLink());
  Linking.getInitialURL().then((url) => url && !waiting && open(url));
  const links = Linking.addEventListener('url', ({ url }) => open(url));
  const stopTaps = systemNotifications.onTap(openPath);
  return () => {
    links.remove();
    stopTaps();
  };
}

/** React Navigation's linking options that differ by platform. */
export const linkSource = {
  // Expo Go puts its own address and `/--/` before the path.
  prefixes: [SCHEME, 'exp://*/--/'],
  getInitialURL: () => waiting,
  subscribe(listener) {
    follow = listener;
    waiting = null;
    return () => (follow = null);
  },
};

export function forgetLink() {
  waiting = null;
}
