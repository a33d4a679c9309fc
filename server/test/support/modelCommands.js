import * as fc from 'fast-check';
import assert from 'node:assert/strict';
import { instantOf } from './Oracle.js';
import { FRIDAY, setStatus } from './server.js';

export const DINERS = 4;
export const DATES = [FRIDAY, '2030-01-12'];

// Few values, shared by slots, windows and the clock, so that they often meet exactly.
const date = fc.constantFrom(FRIDAY, FRIDAY, ...DATES);
const time = fc.constantFrom('00:30', '18:00', '19:00', '20:00', '23:30');
const tableType = fc.constantFrom('hall', 'bar');
const seats = fc.integer({ min: 1, max: 5 });
const partySize = fc.integer({ min: 1, max: 3 });
const diner = fc.nat(DINERS - 1);
const anyOne = fc.nat(59);

/** An input of these names picks one of the things that the oracle holds so far. */
const LISTS = { slot: 'slots', booking: 'bookings', alert: 'alerts' };

const blockedDate = (place, day) => `/restaurants/${place.id}/blocked-dates/${day}`;

/** For each of the oracle's acts: how often it comes, its input, and the same act on the server. */
const ACTS = {
  addSlot: {
    weight: 5,
    input: { date, time, tableType, capacitySeats: seats },
    send: ({ place }, input) =>
      place.staff.call('POST', `/restaurants/${place.id}/slots`, {
        ...input,
        start: new Date(instantOf(input.date, input.time)),
      }),
  },
  resize: {
    weight: 3,
    input: { slot: anyOne, capacitySeats: seats },
    send: ({ place }, { slot, capacitySeats }) =>
      place.staff.call('PATCH', `/slots/${slot.id}`, { capacitySeats }),
  },
  deleteSlot: {
    input: { slot: anyOne },
    send: ({ place }, { slot }) => place.staff.call('DELETE', `/slots/${slot.id}`),
  },
  block: {
    input: { date },
    send: ({ place }, input) => place.staff.call('PUT', blockedDate(place, input.date)),
  },
  unblock: {
    weight: 3,
    input: { date },
    async send({ place }, input) {
      const { headers } = await place.staff.call('DELETE', blockedDate(place, input.date));
      return { body: { alerted: Number(headers.get('binjari-alerted')) } };
    },
  },
  setLive: {
    weight: 3,
    input: { live: fc.constantFrom(true, true, true, false) },
    send: ({ server, place }, { live }) => setStatus(server, place, live ? 'live' : 'hidden'),
  },
  book: {
    weight: 10,
    input: { diner, slot: anyOne, partySize },
    send: ({ diners }, input) =>
      diners[input.diner].call('POST', '/bookings', {
        slotId: input.slot.id,
        partySize: input.partySize,
      }),
  },
  cancel: {
    weight: 5,
    input: { booking: anyOne, byStaff: fc.boolean() },
    send: ({ place, diners }, { booking, byStaff }) =>
      (byStaff ? place.staff : diners[booking.diner]).call(
        'POST',
        `/bookings/${booking.id}/cancel`,
      ),
  },
  setAlert: {
    weight: 10,
    input: {
      diner,
      date,
      timeFrom: time,
      timeTo: time,
      partySize,
      tableType: fc.option(tableType, { freq: 2 }),
    },
    send: ({ place, diners }, input) =>
      diners[input.diner].call('POST', '/alerts', place.alert(input)),
  },
  cancelAlert: {
    input: { alert: anyOne },
    send: ({ diners }, { alert }) => diners[alert.diner].call('POST', `/alerts/${alert.id}/cancel`),
  },
  wait: {
    weight: 2,
    input: { minutes: fc.constantFrom(30, 60, 120) },
    send: ({ server }, { minutes }) => void server.clock.advance(minutes * 60_000),
  },
};

function commandOf(name, drawn, afterEach) {
  const picks = Object.keys(LISTS).filter((key) => key in drawn);
  return {
    toString: () => `${name} ${JSON.stringify(drawn)}`,
    check: (oracle) => picks.every((key) => oracle[LISTS[key]].length > 0),
    async run(oracle, real) {
      const input = { ...drawn };
      for (const key of picks) {
        const list = oracle[LISTS[key]];
        input[key] = list[drawn[key] % list.length];
      }
      const { made, refused, alerted, openSlots } = oracle[name](input);
      const { body } = (await ACTS[name].send(real, input)) ?? {};

      assert.deepEqual(
        {
          refused: body?.code,
          alerted: body?.alerted,
          openSlots: body?.openSlots?.map(({ id }) => id),
        },
        { refused, alerted, openSlots },
      );
      if (made) made.id = body.id;
      if (refused) oracle.seen(refused);
      await afterEach(oracle, real);
    },
  };
}

/** Random histories. Each act's answer is held to the oracle's, and then `afterEach` runs. */
export const histories = (afterEach) =>
  fc.commands(
    Object.entries(ACTS).flatMap(([name, { weight = 1, input }]) =>
      Array(weight).fill(fc.record(input).map((drawn) => commandOf(name, drawn, afterEach))),
    ),
    { maxCommands: 160, size: 'max' },
  );
