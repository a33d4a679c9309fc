import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { addDays, koreaDate } from '#rules/koreaTime.js';
import { clientOf, outcomeOf } from './support/client.js';
import { photoForm, picture } from './support/photos.js';
import { startServing } from './support/process.js';
import { RESTAURANT, startWithRestaurant, tally, times } from './support/server.js';

// Putting these marks in Unicode's order takes time in the square of their number.
const MARKS = `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`;
const [ZEROS, BLANKS] = [Array(120_000).fill(0), Array(80_000).fill({})];
const [INVALID, TOO_LARGE] = ['400 invalid_input', '413 too_large'];

test('a server with a 128 MB heap refuses bursts of oversized input, and goes on', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  await server.close();
  const { url } = await startServing(t, {
    ...server.storage.env,
    NODE_OPTIONS: '--max-old-space-size=128',
    CALLS_PER_USER_MINUTE: '60',
  });
  const staff = clientOf(url, place.staff.token);
  const page = `/restaurants/${place.id}`;
  const hugePng = await picture(8000, 6500).png({ compressionLevel: 1 }).toBuffer();

  for (const [expected, method, path, body] of [
    [TOO_LARGE, 'PATCH', '/me', { nickname: 'x'.repeat(300_000) }],
    [INVALID, 'POST', '/auth/codes', { contact: MARKS }],
    [INVALID, 'POST', '/auth/sessions', { contact: 'a@example.com', code: MARKS }],
    [INVALID, 'POST', '/redemptions', { code: MARKS }],
    [INVALID, 'PATCH', '/me', { nickname: MARKS }],
    [INVALID, 'POST', '/reviews', { bookingId: 'x', stars: 5, text: MARKS }],
    [INVALID, 'PATCH', page, { hours: BLANKS }],
    [INVALID, 'PATCH', page, { amenities: ZEROS }],
    [INVALID, 'POST', '/restaurants', { ...RESTAURANT, bestDishes: BLANKS }],
    [INVALID, 'POST', '/contact-matches', { hashes: ZEROS }],
    [INVALID, 'GET', `/restaurants?q=${'x'.repeat(10_000)}`],
    [TOO_LARGE, 'GET', `/restaurants?q=${'x'.repeat(20_000)}`],
    ['413 too_many_pixels', 'POST', '/photos', photoForm(hugePng)],
  ]) {
    const outcomes = await times(2, () => staff.refused(method, path, body));
    assert.deepEqual(tally(outcomes), { [expected]: 2 }, `${method} ${path.slice(0, 60)}`);
  }
  assert.equal(await staff.refused('POST', '/photos', photoForm(Buffer.alloc(51e6))), TOO_LARGE);

  const burst = await times(60, async () => outcomeOf(await staff.call('GET', '/me')));
  assert.deepEqual(Object.keys(tally(burst)).sort(), ['200', '429 rate_limited']);
  assert.equal((await clientOf(url).get('/health')).status, 'ok');
});

test("a server with a 128 MB heap holds each of a user's counts against a burst", async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const places = await times(102, () => server.restaurant());
  const queues = places.slice(0, 6);
  for (const { id, staff } of queues)
    await staff.put(`/restaurants/${id}/waitlist`, { open: true });
  const { token } = await server.diner();
  await server.close();
  const { url } = await startServing(t, {
    ...server.storage.env,
    NODE_OPTIONS: '--max-old-space-size=128',
  });
  const [diner, staff] = [clientOf(url, token), clientOf(url, place.staff.token)];

  const today = koreaDate(Date.now());
  const hashes = Array.from({ length: 2000 }, (_, n) => hash('sha256', String(n)));
  const program = { name: 'Course', priceKrw: 1, description: '가'.repeat(1000) };
  const bursts = {
    '409 alert_limit': [
      20,
      40,
      (n) => diner.call('POST', '/alerts', place.alert({ date: addDays(today, 2 + n) })),
    ],
    '409 waitlist_limit': [
      3,
      6,
      (n) => diner.call('POST', '/waitlist-entries', { restaurantId: queues[n].id, partySize: 2 }),
    ],
    '409 too_many_saved': [100, 102, (n) => diner.call('PUT', `/me/saves/${places[n].id}`)],
    '409 program_limit': [
      50,
      60,
      () => staff.call('POST', `/restaurants/${place.id}/programs`, program),
    ],
    '429 too_many_codes': [
      5,
      20,
      () => diner.call('POST', '/auth/codes', { contact: 'mina@example.com' }),
    ],
    '429 too_many_matches': [10, 30, () => diner.call('POST', '/contact-matches', { hashes })],
  };
  for (const [refusal, [limit, tries, call]] of Object.entries(bursts)) {
    const answers = await times(tries, call);
    const refused = answers.filter(({ status }) => status >= 300).map(outcomeOf);
    // A daily count starts again if Korea's midnight falls inside the burst.
    if (koreaDate(Date.now()) === today)
      assert.deepEqual(tally(refused), { [refusal]: tries - limit });
  }
  assert.equal((await diner.get('/me/saves')).items.length, 100);
});
