// Random evenings on a real server, against the plainest queue there is: an array.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HOUR, MINUTE } from '#rules/koreaTime.js';
import { startServer, times } from './support/server.js';
import { openQueue } from './support/waitlist.js';

const DINERS = 7;

class PlainQueue {
  parties = [];

  get waiting() {
    return this.parties.filter(({ calledAt }) => !calledAt);
  }

  #of = (who) => this.parties.find((party) => party.who === who);

  #remove(party) {
    this.parties = this.parties.filter((other) => other !== party);
    return '200';
  }

  join({ who, now }) {
    if (this.#of(who)) return '409 already_waiting';
    this.parties.push({ who, joinedAt: now, postpones: 0 });
    return '201';
  }

  postpone({ who, places }) {
    const party = this.#of(who);
    if (party.calledAt) return '409 already_called';
    if (party.postpones === 2) return '409 postpone_limit';
    party.postpones += 1;
    const from = this.parties.indexOf(party);
    this.parties.splice(from, 1);
    this.parties.splice(from + places, 0, party);
    return '200';
  }

  call({ now }) {
    if (this.waiting.length === 0) return '409 queue_empty';
    this.waiting[0].calledAt = now;
    return '200';
  }

  cancel = ({ who }) => this.#remove(this.#of(who));

  seat = this.cancel;

  skip({ who, now }) {
    const party = this.#of(who);
    return now - party.calledAt >= 10 * MINUTE ? this.#remove(party) : '409 too_early_to_skip';
  }

  lapse(now) {
    this.parties = this.parties.filter(({ joinedAt }) => now - joinedAt < 12 * HOUR);
  }
}

const weighted = (weights) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, count]) => Array(count).fill(name)));

const step = fc.record({
  action: weighted({ join: 8, postpone: 8, call: 2, cancel: 1, seat: 1, skip: 2 }),
  who: fc.nat(DINERS - 1),
  places: fc.integer({ min: 1, max: 3 }),
  after: fc.constantFrom(0, 0, 0, 0, 0, MINUTE, 5 * MINUTE, 3 * HOUR),
});

test('any run of joins, postpones, calls and endings agrees with a plain list', async (t) => {
  const server = await startServer(t, { env: { CALLS_PER_USER_MINUTE: '100000' } });

  async function evening(steps) {
    const queue = await openQueue(server);
    const diners = await times(DINERS, () => server.diner());
    const plain = new PlainQueue();
    let entries = [];

    for (const { action, who, places, after } of steps) {
      const now = server.clock.advance(after);
      plain.lapse(now);
      const diner = diners[who];
      const queued = plain.parties.some((party) => party.who === who);
      if (!queued && !['join', 'call'].includes(action)) continue;

      const url = `/waitlist-entries/${entries.find(({ userId }) => userId === diner.id)?.id}`;
      const outcome = await {
        join: () => queue.tryToJoin(diner),
        postpone: () => diner.refused('POST', `${url}/postpone`, { places }),
        cancel: () => diner.refused('POST', `${url}/cancel`),
        call: () => queue.staff.refused('POST', `${queue.path}/call-next`),
        seat: () => queue.staff.refused('POST', `${url}/seat`),
        skip: () => queue.staff.refused('POST', `${url}/skip`),
      }[action]();
      assert.equal(outcome, plain[action]({ who, places, now }));

      entries = await queue.entries();
      assert.deepEqual(
        entries.map(({ userId, position }) => [userId, position ?? -1]),
        plain.parties.map((party) => [diners[party.who].id, plain.waiting.indexOf(party)]),
      );
    }
  }

  const steps = fc.array(step, { maxLength: 60, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, evening), { seed: 5, numRuns: 25 });
});
