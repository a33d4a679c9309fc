import { z } from 'zod';
import { recurringSlotsInput, slotChange, slotInput } from '#rules/inputs/booking.js';
import { date } from '#rules/inputs/fields.js';
import { flag, listOf } from '../../http/replies.js';
import { alerted, slot } from '../slots/replies.js';
import * as schedule from './service.js';

const changedSlot = slot.extend({ alerted });

export const routes = [
  {
    call: 'GET /restaurants/:id/schedule',
    summary: 'Every slot of a Korean day, with how many diners are watching each',
    access: 'staff',
    query: z.object({ date }),
    replies: {
      200: listOf(slot.extend({ watching: z.int() })).extend({
        blocked: flag,
        bookingCount: z.int(),
      }),
    },
    handle: (ctx, { params, query }) => schedule.daySchedule(ctx, params.id, query.date),
  },
  {
    call: 'POST /restaurants/:id/slots',
    summary: 'Open one slot',
    access: 'staff',
    body: slotInput,
    replies: { 201: changedSlot },
    write: (tx, { params, body }) => schedule.createSlot(tx, params.id, body),
  },
  {
    call: 'POST /restaurants/:id/slots/recurring',
    summary: 'Open weekdays × times up to an end date, skipping slots that exist',
    access: 'staff',
    body: recurringSlotsInput,
    replies: { 201: z.object({ created: z.int(), skipped: z.int(), alerted }) },
    write: (tx, { params, body }) => schedule.createRecurringSlots(tx, params.id, body),
  },
  {
    call: 'PATCH /slots/:id',
    summary: "Change a slot's capacity",
    body: slotChange,
    replies: { 200: changedSlot },
    write: (tx, { user, params, body }) =>
      schedule.setCapacity(tx, user, params.id, body.capacitySeats),
  },
  {
    call: 'DELETE /slots/:id',
    summary: 'Delete a slot that has no confirmed booking',
    write: (tx, { user, params }) => schedule.deleteSlot(tx, user, params.id),
  },
  {
    call: 'GET /restaurants/:id/blocked-dates',
    summary: 'The blocked dates from today on',
    access: 'staff',
    replies: { 200: listOf(z.object({ date: z.string() })) },
    handle: async (ctx, { params }) => ({
      items: await schedule.comingBlockedDates(ctx, params.id),
    }),
  },
  {
    call: 'PUT /restaurants/:id/blocked-dates/:date',
    summary: 'Stop new bookings on a date, keeping those already made',
    access: 'staff',
    params: { date },
    write: (tx, { params }) => schedule.blockDate(tx, params.id, params.date),
  },
  {
    call: 'DELETE /restaurants/:id/blocked-dates/:date',
    summary: 'Take bookings again; the header Binjari-Alerted counts the diners told',
    access: 'staff',
    params: { date },
    async write(tx, { params }, reply) {
      reply.header('Binjari-Alerted', await schedule.unblockDate(tx, params.id, params.date));
    },
  },
];
