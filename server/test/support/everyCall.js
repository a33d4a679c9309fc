import { areaOf } from '#rules/places.js';
import { routes } from '../../src/features/index.js';
import { upload } from './photos.js';
import { REVIEW, reviewVisit, visit } from './reviews.js';
import { FRIDAY, isoAt, RESTAURANT, startServer } from './server.js';
import { addDeal, addProgram, DEAL, SELLING } from './tickets.js';
import { openQueue } from './waitlist.js';

/** A restaurant and a diner who has one of everything there. `ids` is by the path's word for it. */
export async function startScene(t) {
  const env = { ...SELLING.env, CALLS_PER_USER_MINUTE: '1000000' };
  const server = await startServer(t, { env });
  const place = await openQueue(server);
  const [diner, operator] = [await server.diner(), await server.operator()];
  const slot = await place.addSlot();
  const deal = await addDeal(place);
  const ticket = await deal.buy(diner);
  const collection = { title: 'Dates', purpose: 'date', restaurantIds: [place.id] };
  const ids = {
    restaurants: place.id,
    saves: place.id,
    users: diner.id,
    slots: slot.id,
    deals: deal.id,
    purchases: ticket.id,
    programs: (await addProgram(place, 'Dinner')).id,
    bookings: (await diner.book(slot)).id,
    alerts: (await diner.post('/alerts', place.alert())).id,
    'waitlist-entries': (await place.join(diner)).entry.id,
    reviews: (await reviewVisit(server, place, diner)).id,
    collections: (await operator.post('/collections', collection)).id,
    photos: (await upload(diner)).split('/').at(-1),
  };
  const unreviewed = await visit(server, place, diner);
  const [checkout, key] = (await deal.hold(diner)).checkoutUrl.split('/').slice(-2);
  const params = { date: '2030-01-12', area: areaOf(RESTAURANT) };
  const pathOf = (url) =>
    url.replace(/([\w-]+)\/:(\w+)(\/:key)?/g, (_, word, name, keyed) =>
      keyed ? `${word}/${checkout}/${key}` : `${word}/${params[name] ?? ids[word]}`,
    );

  const scene = { server, place, diner, operator, ids, ticket, collection, unreviewed };
  const listed = callsIn(scene);
  const calls = Object.entries(listed).map(([call, [allowed, input]]) => {
    const [method, url] = call.split(' ');
    const [query, body] = method === 'GET' ? [input] : [undefined, input];
    const route = routes.find((each) => each.call === call);
    return { call, route, allowed, method, path: pathOf(url), query, body };
  });
  return { ...scene, calls };
}

export const addressOf = ({ path, query }) =>
  query ? `${path}?${new URLSearchParams(query)}` : path;

export const ANYONE = 'anyone';
export const SIGNED_IN = 'signed in';
const [DINER, STAFF, OPERATOR] = [['its diner'], ['its staff'], ['an operator']];
const EITHER = [...DINER, ...STAFF];

const day = { date: FRIDAY };
const seating = { capacitySeats: 6, tableType: 'bar' };
const dish = { name: 'Uni', priceKrw: 30_000 };
const weekly = { from: FRIDAY, until: FRIDAY, weekdays: [5], times: ['18:30'], ...seating };
const hours = [{ day: 1, open: '11:00', close: '22:00' }];
const profile = { ...RESTAURANT, hours, bestDishes: [dish], amenities: ['wifi'] };

/** For each call, who may make it, and a good query or body. What ends a thing comes last. */
const callsIn = ({ place, ids, ticket, collection, unreviewed }) => ({
  'GET /health': [ANYONE],
  'POST /auth/codes': [ANYONE, { contact: 'new@example.com' }],
  'POST /auth/sessions': [ANYONE, { contact: 'new@example.com', code: '000000' }],
  'GET /photos/:id': [ANYONE],
  'GET /checkout/:id/:key': [ANYONE],
  'POST /checkout/:id/:key': [ANYONE, { outcome: 'declined' }],

  'GET /me': [SIGNED_IN],
  'PATCH /me': [SIGNED_IN, { nickname: 'Mina' }],
  'GET /me/plans': [SIGNED_IN],
  'POST /me/push-tokens': [SIGNED_IN, { token: 'device' }],
  'DELETE /me/push-tokens/current': [SIGNED_IN],
  'PUT /me/saves/:id': [SIGNED_IN],
  'GET /me/saves': [SIGNED_IN],
  'DELETE /me/saves/:id': [SIGNED_IN],
  'POST /photos': [SIGNED_IN],
  'GET /restaurants': [SIGNED_IN, { q: 'sushi', partySize: 2, ...day }],
  'GET /areas/:area/restaurants': [SIGNED_IN],
  'GET /collections': [SIGNED_IN],
  'GET /restaurants/:id': [SIGNED_IN],
  'GET /restaurants/:id/slots': [SIGNED_IN, day],
  'GET /restaurants/:id/waitlist': [SIGNED_IN],
  'GET /restaurants/:id/reviews': [SIGNED_IN],
  'GET /deals': [SIGNED_IN, { restaurantId: place.id }],
  'GET /deals/:id': [SIGNED_IN],
  'POST /bookings': [SIGNED_IN, { slotId: ids.slots, partySize: 1 }],
  'POST /alerts': [SIGNED_IN, place.alert()],
  'POST /waitlist-entries': [SIGNED_IN, place.request()],
  'POST /purchases': [SIGNED_IN, { dealId: ids.deals }],
  'POST /users/:id/follow': [SIGNED_IN],
  'GET /users/:id': [SIGNED_IN],
  'GET /users/:id/followers': [SIGNED_IN],
  'GET /users/:id/following': [SIGNED_IN],
  'GET /users/:id/reviews': [SIGNED_IN],
  'DELETE /users/:id/follow': [SIGNED_IN],
  'POST /contact-matches': [SIGNED_IN, { hashes: ['a'.repeat(64)] }],

  'GET /alerts/:id': [DINER],
  'POST /alerts/:id/renew': [DINER],
  'POST /alerts/:id/cancel': [DINER],
  'POST /reviews': [DINER, { ...REVIEW, ...unreviewed }],
  'GET /reviews/:id': [DINER],
  'PATCH /reviews/:id': [DINER, { stars: 4 }],
  'GET /purchases/:id': [DINER],
  'POST /purchases/:id/cancel': [DINER],
  'POST /purchases/:id/refund': [DINER],
  'POST /waitlist-entries/:id/postpone': [DINER, { places: 1 }],
  'GET /waitlist-entries/:id': [EITHER],
  'POST /waitlist-entries/:id/cancel': [EITHER],
  'GET /bookings/:id': [EITHER],
  'POST /bookings/:id/cancel': [EITHER],

  'PATCH /restaurants/:id': [STAFF, profile],
  'GET /restaurants/:id/bookings': [STAFF, day],
  'POST /bookings/:id/visit': [STAFF],
  'POST /bookings/:id/no-show': [STAFF],
  'GET /restaurants/:id/schedule': [STAFF, day],
  'POST /restaurants/:id/slots': [STAFF, { start: isoAt(FRIDAY, '18:00'), ...seating }],
  'POST /restaurants/:id/slots/recurring': [STAFF, weekly],
  'PATCH /slots/:id': [STAFF, { capacitySeats: 20 }],
  'DELETE /slots/:id': [STAFF],
  'GET /restaurants/:id/blocked-dates': [STAFF],
  'PUT /restaurants/:id/blocked-dates/:date': [STAFF],
  'DELETE /restaurants/:id/blocked-dates/:date': [STAFF],
  'PUT /restaurants/:id/waitlist': [STAFF, { open: true }],
  'GET /restaurants/:id/waitlist/entries': [STAFF],
  'POST /restaurants/:id/waitlist/call-next': [STAFF],
  'POST /waitlist-entries/:id/skip': [STAFF],
  'POST /waitlist-entries/:id/seat': [STAFF],
  'GET /restaurants/:id/deals': [STAFF],
  'POST /restaurants/:id/deals': [STAFF, { ...DEAL, programId: ids.programs }],
  'POST /deals/:id/stop': [STAFF],
  'POST /redemptions': [STAFF, { code: ticket.code }],
  'POST /restaurants/:id/programs': [STAFF, dish],
  'PATCH /programs/:id': [STAFF, dish],
  'DELETE /programs/:id': [STAFF],

  'GET /approvals': [OPERATOR],
  'POST /restaurants/:id/hide': [OPERATOR],
  'POST /restaurants/:id/restore': [OPERATOR],
  'POST /restaurants/:id/approve': [OPERATOR],
  'GET /reviews': [OPERATOR],
  'POST /reviews/:id/hide': [OPERATOR],
  'POST /reviews/:id/restore': [OPERATOR],
  'GET /collections/all': [OPERATOR],
  'POST /collections': [OPERATOR, collection],
  'PUT /collections/:id': [OPERATOR, collection],
  'DELETE /collections/:id': [OPERATOR],

  'POST /restaurants': [SIGNED_IN, profile],
  'DELETE /auth/sessions/current': [SIGNED_IN],
  'DELETE /me': [SIGNED_IN],
});
