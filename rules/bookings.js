import { koreaDate, toInstant } from './koreaTime.js';
import { hasStarted } from './slots.js';

export const dinerMayCancel = (booking, now) =>
  booking.state === 'confirmed' && !hasStarted(booking, now);

export const mayMarkVisited = (booking, now) =>
  booking.state !== 'cancelled' && koreaDate(toInstant(booking.start)) <= koreaDate(now);

export const mayMarkNoShow = (booking, now) =>
  booking.state !== 'cancelled' && hasStarted(booking, now);
