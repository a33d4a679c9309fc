import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, koreaDate, koreaInstant, koreaTime, weekdayOf } from '../koreaTime.js';
import { dates, forAll, instants, seoulClock, times } from './support.js';

test("an instant's date, time and weekday agree with the time zone database", () => {
  forAll(instants, (instant) => {
    const date = koreaDate(instant);
    assert.deepEqual(
      { date, time: koreaTime(instant), weekday: weekdayOf(date) },
      seoulClock(instant),
    );
  });
});

test('a date and time name the instant at which Seoul shows them', () => {
  forAll(dates, times, (date, time) => {
    const shown = seoulClock(koreaInstant(date, time));
    assert.deepEqual([shown.date, shown.time], [date, time]);
  });
});

test('adding days follows the calendar, across months and leap years', () => {
  forAll(dates, fc.integer({ min: -800, max: 800 }), (date, days) => {
    const expected = new Date(date);
    expected.setUTCDate(expected.getUTCDate() + days);
    assert.equal(addDays(date, days), expected.toISOString().slice(0, 10));
  });
});
