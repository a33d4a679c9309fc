export { useNicknameForm, useSignOut } from './useAccount';
export { useBook, usePlans, useSeat, useSetAlert, useSlots, useWatchAgain } from './useBooking';
export { useErrorText } from './useErrorText';
export { useForm } from './useForm';
export { useNow } from './useNow';
export { useFeed, usePagedRead, useRead } from './useRead';
export { useOnline, usePushPermission, useUser } from './useStatus';
export { useWrite } from './useWrite';
