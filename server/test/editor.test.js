import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LIMITS } from '#rules/limits.js';
import { RESTAURANT, startWithRestaurant, tally, times } from './support/server.js';

const COURSE = { name: 'Moonlight course', priceKrw: 90_000, description: 'Nine dishes' };

async function startEditing(t) {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner();
  return {
    server,
    diner,
    staff: place.staff,
    path: `/restaurants/${place.id}`,
    finds: async (word) => (await diner.get(`/restaurants?q=${word}`)).items.length === 1,
  };
}

test('a change touches only the fields that it names, and search follows at once', async (t) => {
  const { staff, diner, path, finds } = await startEditing(t);
  const before = await staff.patch(path, { valet: true, avgSeatMinutes: '１５' });
  await staff.patch(path, {
    region: ' Hannam ',
    purposes: ['데이트', 'Date', 'Proposal'],
    status: 'hidden',
    ratingAvg: 5,
  });

  assert.equal(before.avgSeatMinutes, 15);
  assert.deepEqual(await diner.get(path), {
    ...before,
    region: 'Hannam',
    purposes: ['date', 'Proposal'],
  });
  assert.deepEqual([await finds('hannam'), await finds('seongsu')], [true, false]);
});

test('a corkage fee exists exactly while the policy is a fee', async (t) => {
  const { staff, diner, path } = await startEditing(t);
  const faults = async (change) =>
    Object.keys((await staff.call('PATCH', path, change)).body.fields);
  const feeAfter = async (change) => (await staff.patch(path, change)).corkageFeeKrw;

  assert.deepEqual(await faults({ corkage: 'fee' }), ['corkageFeeKrw']);
  assert.deepEqual(await faults({ corkageFeeKrw: 20_000 }), ['corkageFeeKrw']);
  assert.equal(await feeAfter({ corkage: 'fee', corkageFeeKrw: '20,000' }), 20_000);
  assert.equal(await feeAfter({ name: 'Haneul' }), 20_000);
  assert.deepEqual(await faults({ corkageFeeKrw: 0 }), ['corkageFeeKrw']);
  assert.equal(await feeAfter({ corkage: 'free' }), null);
  assert.equal(
    await diner.refused('POST', '/restaurants', { ...RESTAURANT, corkage: 'fee' }),
    '400 invalid_input',
  );
});

test('a day has at most two ranges, which may pass midnight but not overlap', async (t) => {
  const { staff, path } = await startEditing(t);
  const friday = (...ranges) =>
    staff.refused('PATCH', path, {
      hours: ranges.map((range) => ({ day: 5, open: range.slice(0, 5), close: range.slice(6) })),
    });

  assert.equal(await friday('17:00-02:00', '11:30-17:00'), '200');
  assert.equal(await friday('11:30-18:00', '17:00-22:00'), '400 invalid_input');
  assert.equal(await friday('17:00-02:00', '23:00-23:30'), '400 invalid_input');
  assert.equal(await friday('07:00-09:00', '12:00-14:00', '18:00-21:00'), '400 invalid_input');
});

test('a program is added, changed and removed, on the page and in search', async (t) => {
  const { staff, diner, path, finds } = await startEditing(t);
  const program = await staff.post(`${path}/programs`, COURSE);
  assert.ok(await finds('moonlight'));

  await staff.patch(`/programs/${program.id}`, { name: 'Sunrise course' });
  assert.deepEqual((await diner.get(path)).programs, [{ ...program, name: 'Sunrise course' }]);
  assert.deepEqual([await finds('sunrise'), await finds('moonlight')], [true, false]);

  await staff.delete(`/programs/${program.id}`);
  assert.deepEqual([(await diner.get(path)).programs, await finds('sunrise')], [[], false]);
  assert.equal(await staff.refused('PATCH', `/programs/${program.id}`, {}), '404 not_found');
});

test('programs stop at their limit', async (t) => {
  const { staff, path } = await startEditing(t);
  const add = () => staff.refused('POST', `${path}/programs`, COURSE);
  assert.deepEqual(tally(await times(LIMITS.programs + 1, add)), {
    201: LIMITS.programs,
    '409 program_limit': 1,
  });
});

test("nobody but a restaurant's own staff edits it", async (t) => {
  const { server, staff, diner, path } = await startEditing(t);
  const program = `/programs/${(await staff.post(`${path}/programs`, COURSE)).id}`;
  for (const person of [diner, await server.operator(), (await server.restaurant()).staff]) {
    assert.equal(await person.refused('PATCH', path, { name: 'Mine' }), '403 forbidden');
    assert.equal(await person.refused('POST', `${path}/programs`, COURSE), '403 forbidden');
    assert.equal(await person.refused('PATCH', program, COURSE), '404 not_found');
    assert.equal(await person.refused('DELETE', program), '404 not_found');
  }
});
