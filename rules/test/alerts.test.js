import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { alertState, covers, seatState, windowAround, windowOf } from '../alerts.js';
import { DAY, HOUR, koreaInstant, MINUTE } from '../koreaTime.js';
import { dates, forAll, seoulClock, times } from './support.js';

const alerts = fc.record({
  restaurantId: fc.constant('here'),
  date: dates,
  timeFrom: times,
  timeTo: times,
});
const slotAt = (start, changes) => ({ restaurantId: 'here', tableType: 'bar', start, ...changes });

test('a window starts on its date and ends at the next showing of its end time', () => {
  forAll(alerts, (alert) => {
    const { windowStart, windowEnd } = windowOf(alert);
    const [start, end] = [seoulClock(windowStart), seoulClock(windowEnd)];
    assert.deepEqual(
      [start.date, start.time, end.time],
      [alert.date, alert.timeFrom, alert.timeTo],
    );
    assert.ok(windowStart <= windowEnd && windowEnd - windowStart < DAY);
  });
});

test('an alert covers both ends of its window and nothing beyond them', () => {
  forAll(alerts, (alert) => {
    const { windowStart, windowEnd } = windowOf(alert);
    const starts = [windowStart - 1, windowStart, new Date(windowEnd).toISOString(), windowEnd + 1];
    assert.deepEqual(
      starts.map((start) => covers(alert, slotAt(start))),
      [false, true, true, false],
    );
  });
});

test('an alert keeps to its restaurant, and to its table type if it has one', () => {
  forAll(alerts, fc.constantFrom(null, 'bar', 'room'), (alert, tableType) => {
    const { windowStart } = windowOf(alert);
    assert.equal(covers({ ...alert, tableType }, slotAt(windowStart)), tableType !== 'room');
    assert.equal(covers(alert, slotAt(windowStart, { restaurantId: 'elsewhere' })), false);
  });
});

test('only an active alert expires, and only after its window has ended', () => {
  forAll(alerts, fc.constantFrom('active', 'fired', 'cancelled'), (alert, state) => {
    const { windowEnd } = windowOf(alert);
    assert.equal(alertState({ ...alert, state }, windowEnd), state);
    assert.equal(
      alertState({ ...alert, state }, windowEnd + 1),
      state === 'active' ? 'expired' : state,
    );
  });
});

test("the suggested window covers its slot, from the slot's own day, even round midnight", () => {
  forAll(dates, fc.oneof(times, fc.constantFrom('00:00', '00:30', '23:30')), (date, time) => {
    const start = koreaInstant(date, time);
    const alert = { restaurantId: 'here', ...windowAround(start) };
    assert.equal(alert.date, date);
    assert.ok(covers(alert, slotAt(start)));
    assert.equal(windowOf(alert).windowEnd, start + HOUR);
  });
});

test('an announced seat is free only while the whole party can still book it', () => {
  forAll(fc.nat(8), fc.integer({ min: 1, max: 8 }), (free, partySize) => {
    const slot = { start: HOUR, capacitySeats: 8, bookedSeats: 8 - free };
    const seat = { slot, partySize, offered: true, held: false };
    assert.equal(seatState(seat, MINUTE), free >= partySize ? 'free' : 'taken');
    assert.equal(seatState({ ...seat, offered: false }, MINUTE), 'taken');
    assert.equal(seatState(seat, HOUR), 'started');
    assert.equal(seatState({ ...seat, held: true }, HOUR), 'booked');
  });
});
