import { useQuery } from '@tanstack/react-query';
import { useConnection } from '../stores/connection';
import { usePush } from '../stores/push';
import { readOptions } from './useRead';

export const useOnline = () => useConnection((state) => state.online);

export const usePushPermission = () => usePush((state) => state.permission);

/** The socket says when the account changes, so opening a screen is no reason to fetch it. */
export const useUserQuery = () =>
  useQuery({ ...readOptions('/me', { offline: true }), refetchOnMount: false });

export const useUser = () => useUserQuery().data;
