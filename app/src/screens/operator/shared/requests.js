import { SECOND } from '#rules/koreaTime.js';
import { usePagedRead, useRead } from '../../../hooks';

export const useAllCollections = () => useRead('/collections/all');

/** A list that others add to. Operators are few, so it is polled while it is on screen. */
export const useWorkQueue = (path, params) =>
  usePagedRead(path, { params, refetchInterval: 5 * SECOND });
