// Each race is run across two servers on PostgreSQL, and within one on SQLite.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { until } from './support/client.js';
import { onPostgres, queryPostgres } from './support/database.js';
import { FRIDAY, rowsOf, startPair, tally, times } from './support/server.js';

const ROUNDS = 20;

/** Gives each round a slot and a one-minute window of its own. */
async function inRounds(race) {
  for (let round = 0; round < ROUNDS; round++) {
    const time = `19:${10 + round}`;
    await race(time, { timeFrom: time, timeTo: time });
  }
}

for (const [count, partySize, winners] of [
  [1000, 1, 4],
  [50, 4, 1],
]) {
  test(`of ${count} parties of ${partySize} racing for 4 seats, ${winners} win and the rest hear "Just taken"`, async (t) => {
    const { server, other, place } = await startPair(t);
    const slot = await place.addSlot();
    const diners = await times(count, async (n) => [server, other][n % 2].as(await server.diner()));

    const outcomes = await Promise.all(diners.map((diner) => diner.tryToBook(slot, partySize)));
    assert.deepEqual(tally(outcomes), { 201: winners, '409 just_taken': count - winners });
    assert.equal((await place.grid())[0].bookedSeats, 4);
    assert.equal((await rowsOf(server, 'bookings')).length, winners);
  });
}

test('an alert saved during a cancellation either fires or is told of the seat, never neither or both', async (t) => {
  const { server, other, place } = await startPair(t);
  await inRounds(async (time, window) => {
    const { cancel } = await place.fullSlot({ time });
    const diners = await times(6, async () => other.as(await server.diner()));
    const save = (diner) => diner.post('/alerts', place.alert(window));

    const early = diners.slice(0, 3).map(save);
    const cancelling = cancel();
    const saved = await Promise.all([...early, ...diners.slice(3).map(save)]);
    await cancelling;
    for (const [n, { id, openSlots }] of saved.entries()) {
      const { state } = await diners[n].get(`/alerts/${id}`);
      assert.equal(state, openSlots.length > 0 ? 'active' : 'fired');
    }
  });
});

test('two cancellations that match the same alerts tell each diner once', async (t) => {
  const { other, place } = await startPair(t);
  await inRounds(async (time, window) => {
    const [hall, bar] = [
      await place.fullSlot({ time }),
      await place.fullSlot({ time, tableType: 'bar' }),
    ];
    const watchers = await times(3, () => place.watcher(window));

    const answers = await Promise.all([hall.cancel(), other.as(bar.holder).cancel(bar.booking)]);
    assert.deepEqual(answers.map(({ alerted }) => alerted).sort(), [0, 3]);
    const pushes = await Promise.all(watchers.map((watcher) => watcher.waiting()));
    assert.deepEqual(
      pushes.map(({ length }) => length),
      [1, 1, 1],
    );
  });
});

test('two solo cancellations at the same instant alert a pair', async (t) => {
  const { server, other, place } = await startPair(t);
  const solos = [await server.diner(), other.as(await server.diner())];
  await inRounds(async (time, window) => {
    const slot = await place.addSlot({ time, seats: 2 });
    const bookings = await Promise.all(solos.map((solo) => solo.book(slot, 1)));
    const pair = await place.watcher(window);
    await Promise.all(solos.map((solo, n) => solo.cancel(bookings[n])));
    assert.equal(await pair.state(), 'fired');
  });
});

test('a booking cancelled by its diner and the staff at once frees its seats once', async (t) => {
  const { server, other, place } = await startPair(t);
  const [stayer, leaver] = await times(2, () => server.diner());
  await inRounds(async (time, window) => {
    const slot = await place.addSlot({ time, seats: 6 });
    await stayer.book(slot, 4);
    const booking = await leaver.book(slot);
    await place.watcher(window);

    const cancellers = [leaver, other.as(place.staff), other.as(leaver)];
    const answers = await Promise.all(cancellers.map((each) => each.cancel(booking)));
    assert.deepEqual(answers.map(({ alerted }) => alerted).sort(), [0, 0, 1]);
    assert.equal((await place.grid()).at(-1).bookedSeats, 4);
  });
});

test('a booking and the deletion or shrinking of its slot never both succeed', async (t) => {
  const { server, other, place } = await startPair(t);
  const [diner, staff] = [await server.diner(), other.as(place.staff)];
  await inRounds(async (time) => {
    for (const [tableType, method, body] of [
      ['hall', 'DELETE'],
      ['bar', 'PATCH', { capacitySeats: 1 }],
    ]) {
      const slot = await place.addSlot({ time, tableType });
      const outcomes = await Promise.all([
        diner.tryToBook(slot),
        staff.refused(method, `/slots/${slot.id}`, body),
      ]);
      assert.deepEqual(outcomes.map((outcome) => outcome[0]).sort(), ['2', '4'], `${outcomes}`);
    }
  });
});

/**
 * The worst timing, on purpose: the alert has been saved and has found no seat, and the
 * cancellation gets as far as it can before that commits.
 */
async function cancelJustBeforeAlertCommits(t, { locking }) {
  const { server, other, place } = await startPair(t);
  const { cancel } = await place.fullSlot();
  const diner = other.as(await server.diner());
  const isWaitingForLock = async () => {
    const waiting = await queryPostgres(
      server.storage.env.DATABASE_URL,
      `select 1 from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
    );
    return waiting.length > 0;
  };

  let cancelling;
  const { transaction } = other.ctx;
  t.mock.method(other.ctx, 'transaction', (work) =>
    transaction(async (tx) => {
      if (!locking) {
        tx.lock = (table, ids) =>
          tx.db.selectFrom(table).selectAll().where('id', 'in', ids).execute();
      }
      const result = await work(tx);
      let cancelled = false;
      cancelling = cancel().then(() => (cancelled = true));
      await until(() => cancelled || isWaitingForLock(), 'the cancellation');
      return result;
    }),
  );

  const { id, openSlots } = await diner.post('/alerts', place.alert());
  await cancelling;
  const [{ bookedSeats }] = await place.grid(FRIDAY);
  return { bookedSeats, openSlots, state: (await diner.get(`/alerts/${id}`)).state };
}

test(
  'a cancellation waits for an alert that is being saved, and fires it',
  onPostgres,
  async (t) => {
    const outcome = await cancelJustBeforeAlertCommits(t, { locking: true });
    assert.deepEqual(outcome, { bookedSeats: 0, openSlots: [], state: 'fired' });
  },
);

test(
  'control: with the lock off, the same timing frees the seats and loses the wake-up',
  onPostgres,
  async (t) => {
    const outcome = await cancelJustBeforeAlertCommits(t, { locking: false });
    assert.deepEqual(outcome, { bookedSeats: 0, openSlots: [], state: 'active' });
  },
);
