import { z } from 'zod';
import { approvalsQuery } from '#rules/inputs/restaurant.js';
import { instant, listOf } from '../../http/replies.js';
import * as replies from '../restaurants/replies.js';
import { restaurantPage } from '../restaurants/service.js';
import { decideStatus, listByStatus } from './service.js';

const decision = (action, status, summary) => ({
  call: `POST /restaurants/:id/${action}`,
  summary,
  access: 'operator',
  replies: { 200: replies.restaurantPage },
  async write(tx, { user, params }) {
    await decideStatus(tx, params.id, status);
    return restaurantPage(tx, user, params.id);
  },
});

const submission = replies.curatedCard.extend({ address: z.string(), createdAt: instant });

export const routes = [
  {
    call: 'GET /approvals',
    summary: 'The restaurants in one status, oldest first; `q` is part of a name',
    access: 'operator',
    query: approvalsQuery,
    replies: { 200: listOf(submission) },
    handle: (ctx, { query }) => listByStatus(ctx, query),
  },
  decision('approve', 'live', 'Make a restaurant live'),
  decision('hide', 'hidden', 'Hide a restaurant from diners; plans already made stand'),
  decision('restore', 'live', 'Make a hidden restaurant live again, which fires matching alerts'),
];
