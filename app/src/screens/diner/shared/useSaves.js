import { MINUTE } from '#rules/koreaTime.js';
import { useRead } from '../../../hooks';

/** The saved restaurants' whole pages. They are a lot to fetch, and any write fetches them anyway. */
export const useSaves = (options) =>
  useRead('/me/saves', { offline: true, staleTime: 10 * MINUTE, ...options });
