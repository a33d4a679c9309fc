import { usePush } from '../../stores/push';
import { systemNotifications } from '../systemNotifications';

export async function readPushPermission() {
  usePush.setState({ permission: await systemNotifications.permission() });
}

/** Called once the user has something to be notified about, which is when the reason is plain. */
export function offerPush() {
  if (usePush.getState().permission === 'undetermined') usePush.setState({ explaining: true });
}

export const declinePush = () => usePush.setState({ explaining: false });

export async function acceptPush() {
  usePush.setState({ explaining: false });
  await systemNotifications.requestPermission();
  await readPushPermission();
}

const answerAfter = (step) => async () => {
  await step();
  return usePush.getState().permission;
};

/** In the shape of the other permissions, for Settings. */
export const pushPermission = {
  status: answerAfter(readPushPermission),
  request: answerAfter(acceptPush),
};
