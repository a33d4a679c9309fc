import { getRandomValues } from 'expo-crypto';

/** Unlike `randomUUID`, this also works in a browser on plain HTTP. */
export const randomId = () =>
  Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** Doubles up to `longest`, with jitter so that a restarted server is not met by everyone at once. */
export const backoff = (attempt, longest) =>
  Math.min(longest, 1000 * 2 ** attempt) * (0.25 + 0.75 * Math.random());
