import { useLocation } from '../stores/location';
import { askForLocation, locationStatus, readPosition } from './locator';

async function settle(asking) {
  const permission = await asking.catch(() => 'unavailable');
  useLocation.setState({ permission, ...(permission !== 'granted' && { position: null }) });
  if (permission === 'granted') {
    // With no fix, as indoors or with location switched off, the app goes on without distances.
    readPosition().then(
      (position) => useLocation.setState({ position }),
      () => useLocation.setState({ position: null }),
    );
  }
  return permission;
}

/** Each answers `granted`, `undetermined`, `denied` or `unavailable`, and renews the position. */
export const locationPermission = {
  status: () => settle(locationStatus()),
  request: () => settle(askForLocation()),
};
