import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { setTimeout as pause } from 'node:timers/promises';
import { addDays, koreaDate } from '#rules/koreaTime.js';
import { loadConfig } from '../../src/config.js';
import { openStore } from '../../src/db/store.js';
import { BusyDiner } from './BusyDiner.js';
import { until } from './client.js';
import { startCommand, startServing } from './process.js';
import { startServer, times } from './server.js';

const RESTAURANTS = 3;
const DINERS_A_SLOT = 5;

const sum = (things, field) => things.reduce((total, each) => total + each[field], 0);
const pushesOn = ({ frames }) => frames.filter(({ kind }) => kind === 'seatOpened');

/** Busy diners, five to each slot of four seats, and the settings that a server needs for them. */
export async function prepareEvening(t, cluster) {
  const server = await startServer(t, { cluster, adapters: { now: Date.now } });
  const date = addDays(koreaDate(Date.now()), 7);
  const diners = await times(RESTAURANTS, async () => {
    const place = await server.restaurant();
    const slot = await place.addSlot({ date });
    return times(DINERS_A_SLOT, async () => {
      const person = await server.diner();
      await person.register();
      return new BusyDiner(person, slot, place.alert({ date }));
    });
  });
  // With no other connection open, SQLite has to recover its log after each kill.
  await server.close();
  const env = { ...server.storage.env, CALLS_PER_USER_MINUTE: '1000000' };
  return { env, diners: diners.flat() };
}

/** Keeps every diner busy while `disrupt` runs. */
export async function underLoad({ diners }, disrupt) {
  let running = true;
  const work = diners.map(async (diner) => {
    while (running) if (!(await diner.act())) await pause(20);
  });
  await Promise.all([...work, disrupt().finally(() => (running = false))]);
}

async function storedRows(env) {
  const { db, close } = await openStore(loadConfig(env), console);
  try {
    const tables = ['slots', 'bookings', 'alerts'];
    return await Promise.all(tables.map((table) => db.selectFrom(table).selectAll().execute()));
  } finally {
    await close();
  }
}

function assertToldOnce(diner, fired) {
  const pushes = diner.sockets.flatMap(pushesOn);
  // The app shows a notification once for its id, so a second id for an alert is a second showing.
  const shown = new Map(pushes.map(({ id, alertId }) => [id, alertId]));
  assert.deepEqual(
    [...shown.values()].sort(),
    fired.map(({ id }) => id).sort(),
    'Each fired alert is told once',
  );

  for (const [index, socket] of diner.sockets.entries()) {
    const ids = pushesOn(socket).map(({ id }) => id);
    assert.equal(new Set(ids).size, ids.length, 'A connection is sent a notification once');
    const revived = ids.filter((id) => diner.acknowledgedBefore.get(id) <= index);
    assert.deepEqual(revived, [], 'An acknowledged notification stays so');
  }
}

/** Lets the diners come back and repeat their unanswered calls, then checks all that they know. */
export async function audit({ env, diners }, urls) {
  const everyDiner = (work) => Promise.all(diners.map(work));
  await everyDiner((diner, n) => diner.connect(urls[n % urls.length]));
  await everyDiner((diner) => until(() => !diner.pending || diner.act(), 'an answer'));
  await everyDiner((diner) => diner.acknowledgeAll());

  const [slots, bookings, alerts] = await storedRows(env);
  for (const slot of slots) {
    const held = bookings.filter(
      ({ slotId, state }) => slotId === slot.id && state === 'confirmed',
    );
    assert.equal(slot.bookedSeats, sum(held, 'partySize'));
  }
  const fired = alerts.filter(({ state }) => state === 'fired');
  assert.equal(fired.length, sum(diners, 'alerted'));
  for (const diner of diners) {
    const own = (rows) => rows.filter(({ userId }) => userId === diner.id);
    assert.deepEqual(new Map(own(bookings).map(({ id, state }) => [id, state])), diner.bookings);
    assert.deepEqual(new Set(own(alerts).map(({ id }) => id)), diner.alertIds);
    assertToldOnce(diner, own(fired));
  }
  return {
    answered: sum(diners, 'answered'),
    unanswered: sum(diners, 'unanswered'),
    fired: fired.length,
  };
}

/** Waits for the load to fire another alert, and then for a random moment more. */
export async function aRandomMoment({ diners }) {
  const before = sum(diners, 'alerted');
  await until(() => sum(diners, 'alerted') > before, 'an alert to fire');
  await pause(randomInt(200));
}

/** Kills a real server under load `rounds` times, with an audit after each restart. */
export async function killRepeatedly(t, rounds, cluster) {
  const evening = await prepareEvening(t, cluster);
  for (let round = 0; ; round++) {
    const server = await startServing(t, evening.env);
    const totals = await audit(evening, [server.url]);
    if (round === rounds) {
      await server.stop('SIGTERM');
      assert.ok(totals.unanswered > 0, 'No kill interrupted a call');
      return t.diagnostic(JSON.stringify({ kills: rounds, ...totals }));
    }
    await underLoad(evening, async () => {
      await aRandomMoment(evening);
      await server.stop('SIGKILL');
    });
    // Now and then it dies again, while it is starting up and recovering.
    if (round % 5 === 1) {
      const starting = startCommand(t, ['serve'], evening.env);
      await pause(randomInt(1500));
      await starting.stop('SIGKILL');
    }
  }
}
