import { hasStarted } from '#rules/slots.js';

const aboutEntry = { link: ({ entryId }) => `/waitlist-entries/${entryId}`, isOver: () => false };

/**
 * What delivery needs to know of each kind of notification: the screen that it leads to, and when
 * it stops being worth showing. Its words are under `push.KIND`, and its dialog is in PushHost.
 */
export const KINDS = {
  seatOpened: { link: ({ alertId }) => `/alerts/${alertId}`, isOver: hasStarted },
  bookingCancelled: { link: ({ bookingId }) => `/bookings/${bookingId}`, isOver: () => false },
  waitlistCalled: aboutEntry,
  waitlistSkipped: aboutEntry,
  waitlistCancelled: aboutEntry,
};

/** A kind that this version does not know is left for a device that does. */
export const isWorthShowing = (notification) =>
  Object.hasOwn(KINDS, notification.kind) &&
  !KINDS[notification.kind].isOver(notification, Date.now());
