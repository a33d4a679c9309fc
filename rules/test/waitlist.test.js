import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { seqAfterPostponing } from '../waitlist.js';

test('a postponed seq lies behind exactly that many others or all of them, and ties with none', () => {
  const seqs = fc.uniqueArray(fc.integer({ min: 1, max: 64 }), { minLength: 1 });
  fc.assert(
    fc.property(seqs, fc.integer({ min: 1, max: 3 }), (eighths, places) => {
      const [own, ...behind] = eighths.toSorted((a, b) => a - b).map((count) => count / 8);
      const seq = seqAfterPostponing(own, behind, places);
      assert.equal(behind.filter((other) => other < seq).length, Math.min(places, behind.length));
      assert.ok(!behind.includes(seq));
    }),
    { seed: 1 },
  );
});

test('it is the passed seq and a half where that fits, else the midpoint, else nothing', () => {
  assert.equal(seqAfterPostponing(1, [2, 3], 1), 2.5);
  assert.equal(seqAfterPostponing(1, [2, 2.5], 1), 2.25);
  assert.equal(seqAfterPostponing(0, [1, 1 + Number.EPSILON], 1), null);
});
