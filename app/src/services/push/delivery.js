import { usePush } from '../../stores/push';
import { createFormat, dotted } from '../../utils/format';
import { refreshPlans } from '../cache';
import { inForeground, onForegroundChange } from '../foreground';
import { i18n } from '../i18n';
import { systemNotifications } from '../systemNotifications';
import { isWorthShowing, KINDS } from './kinds';
import { readPushPermission } from './permission';
import { keepRegistered } from './registration';
import { shownLog } from './shownLog';

// The dialog is drawn before the screen behind it, and the watchers' refetches are spread out.
const refreshDelay = () => 150 + Math.random() * 350;

const setQueue = (change) => usePush.setState(({ queue }) => ({ queue: change(queue) }));

/** Closes one dialog, and brings up the next notification that still matters. */
export const dismissPush = (id) =>
  setQueue((queue) => (queue[0]?.id === id ? queue.slice(1).filter(isWorthShowing) : queue));

function systemMessage(notification) {
  const { id, kind, seat, restaurantName, start, partySize } = notification;
  const format = createFormat(i18n.t, i18n.language);
  return {
    id,
    title: i18n.t(`push.${kind}.title`, { context: seat }),
    body: dotted(restaurantName, start ? format.seat(notification) : format.people(partySize)),
    link: KINDS[kind].link(notification),
  };
}

/**
 * Shows each notification of a PushService once: as a dialog in the foreground, and through the
 * system otherwise. Only what was shown is acknowledged, so the rest comes again.
 */
export function deliverPushes(service, userId) {
  const shown = shownLog(userId);
  let stopped = false;
  let refreshTimer;

  function markShown(id) {
    shown.add(id);
    service.acknowledge(id);
  }

  async function deliver(notification) {
    const { id } = notification;
    const repeated = await shown.has(id);
    if (stopped || usePush.getState().permission !== 'granted') return;
    if (repeated) return service.acknowledge(id);
    if (!isWorthShowing(notification)) return;

    if (inForeground()) {
      const entry = { ...notification, onShown: () => markShown(id) };
      setQueue((queue) => (queue.some((other) => other.id === id) ? queue : [...queue, entry]));
    } else if (await systemNotifications.show(systemMessage(notification))) markShown(id);
  }

  // One at a time, so that they keep their order and a repeat finds the first already shown.
  let turn = readPushPermission().catch(console.warn);

  const stops = [
    keepRegistered(service),
    service.onReceive((notification) => {
      const received = { ...notification, receivedAt: Date.now() };
      turn = turn.then(() => deliver(received)).catch(console.warn);
      clearTimeout(refreshTimer);
      refreshTimer = setTimeout(refreshPlans, refreshDelay());
    }),
    onForegroundChange((foreground) => {
      // Another device may show what is waiting here; the server knows what is still owed.
      setQueue((queue) => queue.slice(0, 1));
      service.catchUp();
      // The permission may have been changed in the system's settings.
      if (foreground) readPushPermission();
    }),
  ];

  return () => {
    stopped = true;
    clearTimeout(refreshTimer);
    stops.forEach((stop) => stop());
    usePush.setState({ queue: [], explaining: false });
  };
}
