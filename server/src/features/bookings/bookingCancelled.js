import { bookingRows } from './queries.js';

export const cancellationFields = (booking, restaurantName) => ({
  restaurantId: booking.restaurantId,
  restaurantName,
  bookingId: booking.id,
  start: new Date(booking.start).toISOString(),
});

/** The notification that a restaurant has cancelled a diner's booking. */
export const bookingCancelled = {
  name: 'bookingCancelled',
  setting: 'notifyBookings',

  async describe(ctx, bookingIds) {
    const rows = await bookingRows(ctx).where(ctx.oneOf('bookings.id', bookingIds)).execute();
    return rows.map((row) => [row.id, cancellationFields(row, row.name)]);
  },
};
