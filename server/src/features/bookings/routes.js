import { z } from 'zod';
import { bookingInput } from '#rules/inputs/booking.js';
import { date, paging } from '#rules/inputs/fields.js';
import { listOf } from '../../http/replies.js';
import { alerted } from '../slots/replies.js';
import { booking } from './replies.js';
import { book, cancelBooking, dayBookings, markBooking, visibleBooking } from './service.js';

export const routes = [
  {
    call: 'POST /bookings',
    summary: 'Book seats in a slot; 409 just_taken when the party no longer fits',
    body: bookingInput,
    replies: { 201: booking },
    write: (tx, { user, body }) => book(tx, user, body),
  },
  {
    call: 'GET /bookings/:id',
    summary: "A booking, for its diner or its restaurant's staff",
    replies: { 200: booking },
    handle: (ctx, { user, params }) => visibleBooking(ctx, user, params.id),
  },
  {
    call: 'POST /bookings/:id/cancel',
    summary: 'Cancel a booking and alert whoever waits for its seats',
    replies: { 200: booking.extend({ alerted }) },
    write: (tx, { user, params }) => cancelBooking(tx, user, params.id),
  },
  {
    call: 'POST /bookings/:id/visit',
    summary: "Mark a booking visited, from its slot's day on",
    replies: { 200: booking },
    write: (tx, { user, params }) => markBooking(tx, user, params.id, 'visited'),
  },
  {
    call: 'POST /bookings/:id/no-show',
    summary: 'Mark a booking a no-show, once its slot has started',
    replies: { 200: booking },
    write: (tx, { user, params }) => markBooking(tx, user, params.id, 'noShow'),
  },
  {
    call: 'GET /restaurants/:id/bookings',
    summary: "A Korean day's bookings, in order of start",
    access: 'staff',
    query: z.object({ date, ...paging }),
    replies: { 200: listOf(booking.extend({ nickname: z.string().nullable() })) },
    handle: (ctx, { params, query }) => dayBookings(ctx, params.id, query),
  },
];
