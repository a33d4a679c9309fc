import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DATES, DINERS, histories } from './support/modelCommands.js';
import { Oracle } from './support/Oracle.js';
import { FRIDAY, startServer, tally, times } from './support/server.js';

const seed = Number(process.env.MODEL_SEED ?? 20300107);
const numRuns = Number(process.env.MODEL_RUNS ?? 40);

const byId = (things, describe) =>
  Object.fromEntries(things.map((each) => [each.id, describe(each)]));

async function assertSameRows(oracle, { server, place }) {
  const rowsOf = (table) =>
    server.ctx.db.selectFrom(table).selectAll().where('restaurantId', '=', place.id).execute();
  const [slots, alerts] = await Promise.all([rowsOf('slots'), rowsOf('alerts')]);

  for (const slot of slots) assert.ok(slot.bookedSeats <= slot.capacitySeats, 'Oversold');
  assert.deepEqual(
    byId(slots, (slot) => [slot.capacitySeats, slot.bookedSeats]),
    byId(oracle.slots, (slot) => [slot.capacitySeats, oracle.booked(slot)]),
  );
  assert.deepEqual(
    byId(alerts, (alert) => [alert.state, alert.slotId]),
    byId(oracle.alerts, (alert) => [alert.state, alert.slot?.id ?? null]),
  );
}

async function assertSameForDiners(oracle, { diners, sockets, place }) {
  const grids = await Promise.all(
    DATES.map((date) => diners[0].call('GET', `/restaurants/${place.id}/slots?date=${date}`)),
  );
  assert.deepEqual(
    grids.flatMap(({ body }) => body.items ?? []).map(({ id }) => id),
    oracle.bookable(oracle.slots).map(({ id }) => id),
  );

  for (const [n, diner] of diners.entries()) {
    const own = (things) => things.filter((each) => each.diner === n);
    const { bookings, alerts } = await diner.get('/me/plans');
    const pushes = (await sockets[n].notifications()).filter(({ kind }) => kind === 'seatOpened');
    assert.deepEqual(
      [
        byId(bookings, ({ state }) => state),
        byId(alerts, ({ state }) => state),
        pushes.map(({ slotId }) => slotId),
      ],
      [
        byId(own(oracle.bookings), ({ cancelled }) => (cancelled ? 'cancelled' : 'confirmed')),
        byId(own(oracle.alerts), oracle.stateOf),
        own(oracle.pushes).map(({ slot }) => slot.id),
      ],
    );
  }
}

/** That a new restaurant behaves as `Model` says through any history. */
const agreesWith = (Model, server, seen = () => {}) =>
  fc.asyncProperty(histories(assertSameRows), async (history) => {
    server.clock.set(FRIDAY, '16:00');
    const [place, diners] = [await server.restaurant(), await times(DINERS, () => server.diner())];
    const sockets = await Promise.all(diners.map((diner) => diner.connect()));
    const [model, real] = [new Model(server.clock.now(), seen), { server, place, diners, sockets }];
    await fc.asyncModelRun(() => ({ model, real }), history);
    await assertSameForDiners(model, real);
    await Promise.all(sockets.map((socket) => socket.close()));
  });

const MUST_OCCUR = [
  ...['a cancellation', 'raised capacity', 'a new slot', 'an unblocked date', 'going live'].map(
    (way) => `fired by ${way}`,
  ),
  'fired without a second push',
  'just_taken',
  'already_booked',
  'slot_started',
  'slot_unavailable',
  'below_booked',
  'slot_has_bookings',
  'window_ended',
];

test('through random histories nothing is oversold and exactly the right alerts fire', async (t) => {
  const seen = [];
  const property = agreesWith(Oracle, await startServer(t), (what) => seen.push(what));
  await fc.assert(property, { seed, numRuns });

  const counts = tally(seen);
  t.diagnostic(JSON.stringify(counts));
  for (const what of MUST_OCCUR) assert.ok(counts[what] >= 3, `Too little of: ${what}`);
});

// The comparison is symmetric, so a fault planted in the oracle stands for one in the server.
const FAULTS = {
  "leaves out the window's end": (alert) => ({ ...alert, to: alert.to - 1 }),
  'ignores the party size': (alert) => ({ ...alert, partySize: 1 }),
  'ignores the table type': (alert) => ({ ...alert, tableType: null }),
  'alerts a diner to a slot that they hold': (alert) => ({ ...alert, diner: null }),
};

for (const [fault, misread] of Object.entries(FAULTS)) {
  test(`control: the same histories catch a release that ${fault}`, async (t) => {
    class Faulty extends Oracle {
      release(...args) {
        this.matches = (alert, slot) => super.matches(misread(alert), slot);
        const result = super.release(...args);
        delete this.matches;
        return result;
      }
    }
    const property = agreesWith(Faulty, await startServer(t));
    const { errorInstance } = await fc.check(property, { seed, numRuns, endOnFailure: true });
    assert.ok(errorInstance instanceof assert.AssertionError);
  });
}
