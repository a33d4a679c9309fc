import assert from 'node:assert/strict';
import test from 'node:test';
import * as fc from 'fast-check';
import { allPages, reviewVisit } from './support/reviews.js';
import { startPair } from './support/server.js';

const step = fc.record({
  action: fc.constantFrom('post', 'edit', 'hide', 'restore'),
  target: fc.nat(),
  stars: fc.integer({ min: 1, max: 5 }),
});

// The steps of one round are sent at once.
const rounds = fc.array(fc.array(step, { minLength: 1, maxLength: 5 }), { minLength: 3 });

function ratingOf(reviews) {
  const total = reviews.reduce((sum, { stars }) => sum + stars, 0);
  return { ratingAvg: total / reviews.length || 0, reviewCount: reviews.length };
}

test('The rating and count match the shown reviews after any mix of changes', async (t) => {
  const { server, other } = await startPair(t);
  const operator = other.as(await server.operator());

  async function holdsThrough(steps) {
    const place = await server.restaurant();
    const posted = [];

    async function take({ action, target, stars }) {
      const review = posted[target % posted.length];
      if (action === 'post' || !review) {
        const author = await server.diner();
        posted.push({ ...(await reviewVisit(server, place, author, { stars })), author });
      } else if (action === 'edit') {
        await review.author.patch(`/reviews/${review.id}`, { stars });
      } else {
        await operator.post(`/reviews/${review.id}/${action}`);
      }
    }

    for (const round of steps) {
      await Promise.all(round.map(take));
      const path = `/restaurants/${place.id}`;
      const expected = ratingOf(await allPages(place.staff, `${path}/reviews`, 100));
      const { items: cards } = await place.staff.get('/restaurants?limit=100');
      const shownIn = [
        await place.staff.get(path),
        await place.staff.get(`${path}/reviews`),
        cards.find(({ id }) => id === place.id),
      ];
      for (const { ratingAvg, reviewCount } of shownIn) {
        assert.deepEqual({ ratingAvg, reviewCount }, expected);
      }
    }
  }

  await fc.assert(fc.asyncProperty(rounds, holdsThrough), { seed: 20300107, numRuns: 8 });
});
