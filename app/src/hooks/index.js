export { useNicknameForm, useSignOut } from './useAccount';
export { useBook, usePlans, useSeat, useSetAlert, useSlots, useWatchAgain } from './useBooking';
export { useErrorText } from './useErrorText';
export { useForm } from './useForm';
export { useNow } from './useNow';
export { usePagedRead, useRead } from './useRead';
export { useOnline, usePushPermission, useUser, useUserQuery } from './useStatus';
export { useHeldEntry, useJoinQueue, useLiveEntry, useQueue } from './useWaitlist';
export { useWrite } from './useWrite';
