import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addDays, DAY, HOUR, koreaInstant } from '../koreaTime.js';
import { recurringStarts } from '../slots.js';
import { dates, forAll, seoulClock } from './support.js';

const plans = fc
  .record({
    from: dates,
    days: fc.nat(8),
    weekdays: fc.array(fc.nat(6), { minLength: 1 }),
    times: fc.array(fc.constantFrom('00:00', '08:00', '12:00', '19:00', '23:00'), { minLength: 1 }),
  })
  .map((plan) => ({ ...plan, until: addDays(plan.from, plan.days) }));

test('recurring starts are the future hours at which Seoul matches the plan, once and in order', () => {
  forAll(plans, fc.integer({ min: -48, max: 120 }), (plan, hoursIn) => {
    const first = koreaInstant(plan.from);
    const now = first + hoursIn * HOUR;
    const expected = [];
    for (let instant = now + HOUR; instant < first + 10 * DAY; instant += HOUR) {
      const { date, time, weekday } = seoulClock(instant);
      const inRange = plan.from <= date && date <= plan.until;
      if (inRange && plan.weekdays.includes(weekday) && plan.times.includes(time))
        expected.push(instant);
    }
    assert.deepEqual(recurringStarts(plan, now), expected);
  });
});
