import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { systemNotifications } from '../services/systemNotifications';

// A link that comes before the screens exist, at a cold start or while signed out, waits for them.
let waiting = null;
let follow = null;

function open(url) {
  if (follow) follow(url);
  else waiting = url;
}

const openPath = (path) => path && open(createURL(path));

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
  // The second differs in Expo Go, which has a scheme of its own.
  prefixes: ['binjari://', createURL('/')],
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
