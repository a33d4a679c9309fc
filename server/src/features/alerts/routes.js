import { alertInput } from '#rules/inputs/booking.js';
import { alert, savedAlert } from './replies.js';
import { cancelAlert, ownAlert, setAlert } from './service.js';

const saving = (inputOf) => ({
  replies: { 200: savedAlert, 201: savedAlert },
  async write(tx, request, reply) {
    const saved = await setAlert(tx, request.user, await inputOf(tx, request));
    if (saved.created) reply.code(201);
    return saved;
  },
});

export const routes = [
  {
    call: 'POST /alerts',
    summary: 'Watch a window for a free seat; 200 if the same alert is already active',
    body: alertInput,
    ...saving((_tx, { body }) => body),
  },
  {
    call: 'POST /alerts/:id/renew',
    summary: 'Set a new alert with the same window as this one',
    ...saving((tx, { user, params }) => ownAlert(tx, user, params.id)),
  },
  {
    call: 'GET /alerts/:id',
    summary: 'An alert and, once it has fired, whether its seat is still free',
    replies: { 200: alert },
    handle: (ctx, { user, params }) => ownAlert(ctx, user, params.id),
  },
  {
    call: 'POST /alerts/:id/cancel',
    summary: 'Stop watching',
    replies: { 200: alert },
    write: (tx, { user, params }) => cancelAlert(tx, user, params.id),
  },
];
