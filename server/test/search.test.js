import assert from 'node:assert/strict';
import { test } from 'node:test';
import { areaOf } from '#rules/places.js';
import { addListed, searchAll, searchPath } from './support/search.js';
import { FRIDAY, RESTAURANT, setStatus, startServer, TODAY } from './support/server.js';

async function startWith(t, profiles) {
  const server = await startServer(t);
  const diner = await server.diner();
  await addListed(server, profiles);
  const search = (query) => diner.get(searchPath(query));
  const names = async (query) => (await searchAll(diner, query)).map(({ name }) => name);
  return { server, diner, search, names };
}

const SEONGSU = [
  { name: 'All three', valet: true, purposes: ['date'], programs: ['Lunch Omakase'] },
  { name: 'No parking', purposes: ['date'], amenities: ['pets'] },
  { name: 'Elsewhere', region: 'Hannam', valet: true, purposes: ['date'] },
];

test('a restaurant must have every word, in either language and however it is typed', async (t) => {
  const { names } = await startWith(t, SEONGSU);
  for (const q of [
    'Seongsu valet date',
    '  SEONGSU,\tＶａｌｅｔ　date date',
    'seongsu 발렛 데이트',
    'seongsu 발렛'.normalize('NFD'),
    'makas',
  ]) {
    assert.deepEqual(await names({ q }), ['All three'], q);
  }
});

test('a word that no live restaurant has is named as it was typed', async (t) => {
  const { server, search } = await startWith(t, SEONGSU);
  await server.restaurant({ name: 'Karaoke', approved: false });
  const none = { items: [], nextCursor: null };
  assert.deepEqual(await search({ q: 'valet Karaoke' }), { ...none, unmatched: ['Karaoke'] });
  assert.deepEqual(await search({ q: 'hannam pets' }), { ...none, unmatched: [] });
  assert.deepEqual(await search({ q: 'hannam', priceBand: 1 }), { ...none, unmatched: [] });
});

test('the signs that SQL gives a meaning are ordinary characters', async (t) => {
  const signs = ['%', '_', '!', '\\', "'"];
  const { names } = await startWith(t, [...signs.map((sign) => ({ name: `a${sign}b` })), {}]);
  for (const q of signs) assert.deepEqual(await names({ q }), [`a${q}b`]);
});

test('name matches come first, then the better rated', async (t) => {
  const { names } = await startWith(t, [
    { name: 'Best', ratingAvg: 5 },
    { name: 'Good Sushi', ratingAvg: 3 },
    { name: 'Better Sushi', ratingAvg: 4 },
    { name: 'Seongsu Sushi', ratingAvg: 1 },
  ]);
  const order = ['Seongsu Sushi', 'Better Sushi', 'Good Sushi', 'Best'];
  assert.deepEqual(await names({ q: 'seongsu sushi', limit: 1 }), order);
});

test('a restaurant with no seat for the party that day comes last, marked full', async (t) => {
  const { server, diner, search } = await startWith(t, []);
  const open = async (name, slot) => {
    const place = await server.restaurant({ name, tableTypes: ['hall', 'bar'] });
    return { ...place, slot: slot && (await place.addSlot(slot)) };
  };
  await open('No slots');
  await diner.book((await open('One seat', { seats: 3 })).slot, 2);
  const blocked = await open('Blocked', {});
  await blocked.staff.put(`/restaurants/${blocked.id}/blocked-dates/${FRIDAY}`);
  await open('Bar', { tableType: 'bar' });
  await open('Today', { date: TODAY, time: '13:00' });

  const seating = async (query) => {
    const items = await searchAll(diner, { date: FRIDAY, limit: 2, ...query });
    assert.equal(items.length, 5);
    return items.slice(0, items.findLastIndex(({ full }) => !full) + 1).map(({ name }) => name);
  };
  assert.deepEqual(await seating({ partySize: 2 }), ['Bar']);
  assert.deepEqual(await seating({}), ['One seat', 'Bar']);
  assert.deepEqual(await seating({ tableType: 'hall' }), ['One seat']);
  assert.deepEqual(await seating({ date: TODAY }), ['Today']);
  server.clock.set(TODAY, '13:00');
  assert.deepEqual(await seating({ date: TODAY }), []);
  assert.equal('full' in (await search({})).items[0], false);
});

test('a restaurant is found, in search and nearby, only while it is live', async (t) => {
  const { server, diner, names } = await startWith(t, []);
  const place = await server.restaurant({ approved: false });
  const counts = async () => [
    (await names({ q: 'haneul' })).length,
    (await diner.get(`/areas/${areaOf(RESTAURANT)}/restaurants`)).items.length,
  ];
  assert.deepEqual(await counts(), [0, 0]);
  await setStatus(server, place, 'live');
  assert.deepEqual(await counts(), [1, 1]);
  await setStatus(server, place, 'hidden');
  assert.deepEqual(await counts(), [0, 0]);
});

test('a crowded area leaves room for its neighbours, and none for the next town', async (t) => {
  const { diner } = await startWith(t, [
    ...Array.from({ length: 120 }, () => ({ ratingAvg: 5 })),
    { name: 'Next door', lat: RESTAURANT.lat + 0.03 },
    { name: 'Far', lat: RESTAURANT.lat + 0.1 },
  ]);
  const { items } = await diner.get(`/areas/${areaOf(RESTAURANT)}/restaurants`);
  assert.deepEqual([...new Set(items.map(({ name }) => name))], ['Sushi Haneul', 'Next door']);
});

test('a bad search is refused with the field that is wrong', async (t) => {
  const { diner } = await startWith(t, []);
  for (const query of [
    { q: 'a'.repeat(101) },
    { q: 'a b c d e f g h i j k' },
    { date: '2030-02-30' },
    { partySize: 21 },
    { priceBand: 5 },
    { tableType: 'roof' },
    { cursor: 'abc' },
  ]) {
    const { status, body } = await diner.call('GET', searchPath(query));
    assert.deepEqual([status, Object.keys(body.fields)], [400, Object.keys(query)]);
  }
  assert.equal(await diner.refused('GET', '/areas/37.54,127.05/restaurants'), '400 invalid_input');
});

test('rare words are found, and told from unknown ones, among many restaurants', async (t) => {
  const crowd = Array(400).fill({});
  const { names, search } = await startWith(t, [...crowd, { name: 'Yak' }, { name: 'Yak Zebra' }]);
  assert.deepEqual(await names({ q: 'seongsu yak' }), ['Yak', 'Yak Zebra']);
  assert.deepEqual(await names({ q: 'yak zebra' }), ['Yak Zebra']);
  assert.deepEqual((await search({ q: 'yak gnu zebra emu' })).unmatched, ['gnu', 'emu']);
  assert.deepEqual((await search({ q: 'gnu yak' })).unmatched, ['gnu']);
});
