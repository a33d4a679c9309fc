// The shapes that the first release promised, apart from the server's own schemas. Only add to them.
import assert from 'node:assert/strict';
import { openSocket } from './client.js';

const FIELDS = {
  user: 'id role nickname avatarUrl restaurantId createdAt pushTokens',
  restaurant: `id name status region address lat lng cuisine priceBand tableTypes amenities purposes
    valet corkage corkageFeeKrw bestDishes photos hours waitlistOpen avgSeatMinutes ratingAvg reviewCount`,
  program: 'id restaurantId name priceKrw description',
  slot: 'id restaurantId start capacitySeats bookedSeats tableType',
  booking: 'id userId restaurantId slotId partySize state createdAt cancelledAt',
  entry: `id userId restaurantId partySize seq state postponeCount joinedAt calledAt position
    estimateMinutes`,
  alert: 'id userId restaurantId date partySize timeFrom timeTo state',
  deal: 'id restaurantId programId originalKrw priceKrw stock validFrom validTo',
  purchase: 'id userId dealId amountKrw paymentRef code state',
  review: 'id userId restaurantId stars text photos hidden createdAt',
  list: 'items nextCursor',
  error: 'code message',
};

/** Checks that `thing` has every field of its kind and these values, and returns it. */
export function is(kind, thing, values = {}) {
  for (const field of FIELDS[kind].split(/\s+/)) {
    assert.ok(field in thing, `The ${kind} has no ${field}`);
    if (thing[field] === null) continue;
    if (/^id$|Id$/.test(field)) assert.equal(typeof thing[field], 'string');
    if (/^start$|At$/.test(field)) assert.equal(new Date(thing[field]).toISOString(), thing[field]);
  }
  assert.deepEqual(thing, { ...thing, ...values });
  return thing;
}

/** Gives `call(status, 'METHOD /path', body, headers)`, which insists on that status. */
export const caller = (site, token) => async (status, call, body, headers) => {
  const [method, route] = call.split(' ');
  const response = await fetch(`${site.url}/api${route}`, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
      ...headers,
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  assert.equal(response.status, status, `${call}: ${text}`);
  if (status === 204) return assert.equal(text, '');
  return status < 400 ? JSON.parse(text) : is('error', JSON.parse(text));
};

export async function socketOf(site, token) {
  const socket = await openSocket(site.url);
  socket.send({ type: 'hello', token });
  return socket;
}
