import { MINUTE } from '#rules/koreaTime.js';

// Safari forgets to report a grant that it gave for this visit only.
let answer = 'undetermined';

export async function locationStatus() {
  if (!window.isSecureContext) return 'unavailable';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' ? answer : state;
}

export const readPosition = () =>
  new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      reject,
      { maximumAge: 2 * MINUTE, timeout: MINUTE },
    ),
  );

/** A browser asks when the position is first read. */
export async function askForLocation() {
  answer = await readPosition().then(
    () => 'granted',
    (error) => (error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
  );
  return answer;
}
