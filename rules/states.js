export const ROLES = ['diner', 'staff', 'operator'];
export const RESTAURANT_STATUSES = ['pending', 'live', 'hidden'];
export const CORKAGE_POLICIES = ['free', 'fee', 'none'];
export const BOOKING_STATES = ['confirmed', 'cancelled', 'visited', 'noShow'];
export const ALERT_STATES = ['active', 'fired', 'expired', 'cancelled'];

/** What became of the seat that a fired alert announced. */
export const SEAT_STATES = ['free', 'taken', 'booked', 'started'];

/** A user's switches: one for each subject, and one for the text or e-mail to a closed app. */
export const NOTIFICATION_SETTINGS = [
  'notifySeats',
  'notifyWaitlist',
  'notifyBookings',
  'notifyByMessage',
];
