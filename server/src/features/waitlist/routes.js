import { z } from 'zod';
import { paging } from '#rules/inputs/fields.js';
import { entryInput, postponeInput, queueChange } from '#rules/inputs/waitlist.js';
import { visibleRestaurant } from '../restaurants/service.js';
import { hostsList, queue, waitlistEntry } from './replies.js';
import * as waitlist from './service.js';

export const routes = [
  {
    call: 'GET /restaurants/:id/waitlist',
    summary: 'Whether a queue takes joins, and how long it is',
    replies: { 200: queue },
    handle: async (ctx, { user, params }) =>
      waitlist.queueSummary(ctx, await visibleRestaurant(ctx, user, params.id)),
  },
  {
    call: 'PUT /restaurants/:id/waitlist',
    summary: 'Open or close a queue; closing keeps its entries',
    access: 'staff',
    body: queueChange,
    replies: { 200: queue },
    write: (tx, { params, body }) => waitlist.setQueueOpen(tx, params.id, body.open),
  },
  {
    call: 'GET /restaurants/:id/waitlist/entries',
    summary: 'The called parties, then the waiting ones in order',
    access: 'staff',
    query: z.object(paging),
    replies: { 200: hostsList },
    handle: (ctx, { params, query }) => waitlist.queuePage(ctx, params.id, query),
  },
  {
    call: 'POST /restaurants/:id/waitlist/call-next',
    summary: 'Call the first waiting party and notify its diner',
    access: 'staff',
    replies: { 200: waitlistEntry },
    write: (tx, { params }) => waitlist.callNext(tx, params.id),
  },
  {
    call: 'POST /waitlist-entries',
    summary: 'Join an open queue',
    body: entryInput,
    replies: { 201: waitlistEntry },
    write: (tx, { user, body }) => waitlist.joinQueue(tx, user, body),
  },
  {
    call: 'GET /waitlist-entries/:id',
    summary: "An entry and its place, for its diner or its restaurant's staff",
    replies: { 200: waitlistEntry },
    handle: (ctx, { user, params }) => waitlist.visibleEntry(ctx, user, params.id),
  },
  {
    call: 'POST /waitlist-entries/:id/postpone',
    summary: 'Move back that many places, or to the end',
    body: postponeInput,
    replies: { 200: waitlistEntry },
    write: (tx, { user, params, body }) => waitlist.postponeEntry(tx, user, params.id, body.places),
  },
  {
    call: 'POST /waitlist-entries/:id/cancel',
    summary: 'Leave the queue; staff may also take a party off it',
    replies: { 200: waitlistEntry },
    write: (tx, { user, params }) => waitlist.cancelEntry(tx, user, params.id),
  },
  {
    call: 'POST /waitlist-entries/:id/seat',
    summary: 'Seat a waiting or a called party',
    replies: { 200: waitlistEntry },
    write: (tx, { user, params }) => waitlist.seatEntry(tx, user, params.id),
  },
  {
    call: 'POST /waitlist-entries/:id/skip',
    summary: 'Skip a party that has not come after its call, and notify its diner',
    replies: { 200: waitlistEntry },
    write: (tx, { user, params }) => waitlist.skipEntry(tx, user, params.id),
  },
];
