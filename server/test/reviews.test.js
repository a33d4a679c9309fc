import assert from 'node:assert/strict';
import test from 'node:test';
import { DAY, HOUR } from '#rules/koreaTime.js';
import { newId } from '../src/db/store.js';
import { upload } from './support/photos.js';
import { allPages, bookToday, REVIEW, reviewVisit, visit } from './support/reviews.js';
import { phone, rowsOf, setStatus, startWithRestaurant, tally, times } from './support/server.js';

async function start(t, person) {
  const { server, place } = await startWithRestaurant(t);
  const diner = await server.diner(person);
  return {
    server,
    place,
    diner,
    write: (content) => reviewVisit(server, place, diner, content),
    tryToPost: (fields) => diner.refused('POST', '/reviews', { ...REVIEW, ...fields }),
    listPath: `/restaurants/${place.id}/reviews`,
  };
}

const idsOf = (reviews) => reviews.map(({ id }) => id);

test('A booking can be reviewed by its own diner, once it is marked visited', async (t) => {
  const { server, place, diner, tryToPost, listPath } = await start(t);
  const { id: bookingId } = await bookToday(server, place, diner);
  assert.equal(await tryToPost({ bookingId }), '409 not_visited');
  server.clock.advance(HOUR);
  await place.staff.post(`/bookings/${bookingId}/no-show`);
  assert.equal(await tryToPost({ bookingId }), '409 not_visited');

  await place.staff.post(`/bookings/${bookingId}/visit`);
  for (const other of [place.staff, await server.diner()]) {
    const body = { ...REVIEW, bookingId };
    assert.equal(await other.refused('POST', '/reviews', body), '404 not_found');
  }
  const review = await diner.post('/reviews', { ...REVIEW, bookingId });
  const { bookings } = await diner.get('/me/plans');
  assert.deepEqual(
    bookings.map((visit) => visit.review),
    [{ id: review.id, editableUntil: review.editableUntil }],
  );

  await place.staff.post(`/bookings/${bookingId}/no-show`);
  assert.deepEqual(idsOf((await diner.get(listPath)).items), [review.id]);
});

test('A waitlist entry can be reviewed once, after it is seated', async (t) => {
  const { place, diner, tryToPost } = await start(t);
  await place.staff.put(`/restaurants/${place.id}/waitlist`, { open: true });
  const entry = await diner.post('/waitlist-entries', { restaurantId: place.id, partySize: 2 });
  const seating = { waitlistEntryId: entry.id };
  assert.equal(await tryToPost(seating), '409 not_visited');
  await place.staff.post(`/waitlist-entries/${entry.id}/seat`);
  assert.equal(await tryToPost(seating), '201');
  assert.equal(await tryToPost(seating), '409 already_reviewed');
});

test('A visit has one review, however many are sent at once, and the schema agrees', async (t) => {
  const { server, place, diner, tryToPost, listPath } = await start(t);
  const visited = await visit(server, place, diner);
  const outcomes = await times(8, () => tryToPost(visited));
  assert.deepEqual(tally(outcomes), { 201: 1, '409 already_reviewed': 7 });
  assert.equal((await diner.get(listPath)).reviewCount, 1);

  const [row] = await rowsOf(server, 'reviews');
  const insert = (changes) =>
    server.ctx.transaction((tx) =>
      tx.db
        .insertInto('reviews')
        .values({ ...row, id: newId(), ...changes })
        .execute(),
    );
  await assert.rejects(insert(), /unique/i);
  await assert.rejects(insert({ bookingId: null }), /check/i);
});

test('Bad input names its field, and leaves the visit free to review', async (t) => {
  const { server, place, diner } = await start(t);
  const visited = await visit(server, place, diner);
  const photos = await times(11, () => upload(diner));
  const mistakes = {
    stars: [0, 6, 4.5, null],
    text: ['Too short', `${' '.repeat(20)}ok`, '맛있어요'.normalize('NFD'), '가'.repeat(2001)],
    photos: [photos, [await upload(place.staff)]],
    bookingId: [null],
  };
  for (const [field, values] of Object.entries(mistakes)) {
    for (const value of values) {
      const body = { ...REVIEW, ...visited, [field]: value };
      const answer = await diner.call('POST', '/reviews', body);
      assert.deepEqual([answer.status, Object.keys(answer.body.fields)], [400, [field]]);
    }
  }
  const both = { ...REVIEW, ...visited, waitlistEntryId: 'another' };
  assert.equal(await diner.refused('POST', '/reviews', both), '400 invalid_input');

  const longest = { stars: 1, text: '🍣'.repeat(2000), photos: photos.slice(1) };
  const { stars, text, photos: kept } = await diner.post('/reviews', { ...visited, ...longest });
  assert.deepEqual({ stars, text, photos: kept }, longest);
});

test('Only its author edits a review, for 30 days from posting', async (t) => {
  const { server, place, diner, write } = await start(t);
  const review = await write({ photos: [await upload(diner)] });
  const path = `/reviews/${review.id}`;
  for (const other of [place.staff, await server.operator()]) {
    assert.equal(await other.refused('PATCH', path, { stars: 1 }), '404 not_found');
  }
  assert.deepEqual(await diner.patch(path, REVIEW), review);

  server.clock.advance(30 * DAY - 1);
  const editedAt = new Date(server.clock.now()).toISOString();
  assert.deepEqual(await diner.patch(path, { stars: 2 }), { ...review, stars: 2, editedAt });
  server.clock.advance(1);
  assert.equal(await diner.refused('PATCH', path, { stars: 3 }), '409 edit_ended');
});

test("A review's photos are kept, and one that an edit drops is deleted", async (t) => {
  const { server, diner, write } = await start(t);
  const [kept, dropped] = await times(2, () => upload(diner));
  const { id } = await write({ photos: [kept, dropped] });
  await diner.patch(`/reviews/${id}`, { photos: [kept] });
  server.clock.advance(3 * DAY);
  await server.runJob('prunePhotos');
  const statusOf = async (url) => (await fetch(`${server.url}${url}`)).status;
  assert.deepEqual([await statusOf(kept), await statusOf(dropped)], [200, 404]);
});

test('Only an operator hides and restores a review, and editing does not unhide it', async (t) => {
  const { server, place, diner, write, listPath } = await start(t);
  const [shown, { id }] = [await write(), await write({ stars: 1 })];
  for (const call of ['GET /reviews', `POST /reviews/${id}/hide`, `POST /reviews/${id}/restore`]) {
    assert.equal(await place.staff.refused(...call.split(' ')), '403 forbidden');
  }
  const operator = await server.operator();
  const seenBy = async (person, path) => idsOf((await person.get(path)).items);

  await operator.post(`/reviews/${id}/hide`);
  assert.equal((await diner.patch(`/reviews/${id}`, { stars: 2, hidden: false })).hidden, true);
  assert.deepEqual(await seenBy(diner, listPath), [shown.id]);
  assert.deepEqual(await seenBy(place.staff, `/users/${diner.id}/reviews`), [shown.id]);
  assert.deepEqual(await seenBy(diner, `/users/${diner.id}/reviews`), [id, shown.id]);
  assert.deepEqual(await seenBy(operator, '/reviews'), [id, shown.id]);
  assert.deepEqual(await seenBy(operator, '/reviews?hidden=true'), [id]);

  await operator.post(`/reviews/${id}/restore`);
  assert.deepEqual(await seenBy(diner, listPath), [id, shown.id]);
});

test('Pages run newest first with no gap or repeat, even among reviews of one instant', async (t) => {
  const { server, diner, write, listPath } = await start(t);
  const newestFirst = [];
  for (let count = 0; count < 7; count++) {
    if (count % 3 === 0) server.clock.advance(HOUR);
    newestFirst.unshift((await write()).id);
  }
  const operator = await server.operator();
  for (const path of [listPath, `/users/${diner.id}/reviews`, '/reviews']) {
    assert.deepEqual(idsOf(await allPages(operator, path, 2)), newestFirst);
  }
  assert.equal(await diner.refused('GET', `${listPath}?cursor=nonsense`), '400 invalid_input');
});

test('A hidden restaurant takes no review, and shows its old ones to no other diner', async (t) => {
  const { server, place, diner, write, tryToPost, listPath } = await start(t);
  await write();
  const visited = await visit(server, place, diner);
  await setStatus(server, place, 'hidden');
  assert.equal(await tryToPost(visited), '409 restaurant_unavailable');
  const other = await server.diner();
  assert.equal(await other.refused('GET', listPath), '404 not_found');
  assert.deepEqual((await other.get(`/users/${diner.id}/reviews`)).items, []);
});

test("No reply shows an author's contact, or which visit they reviewed", async (t) => {
  const { server, diner, write, listPath } = await start(t, { contact: phone(7) });
  const { id, bookingId } = await write();
  const { phoneHash } = (await rowsOf(server, 'users')).find((user) => user.id === diner.id);
  const operator = await server.operator();
  const replies = JSON.stringify([
    await operator.get(listPath),
    await operator.get(`/users/${diner.id}/reviews`),
    await operator.get('/reviews'),
    await operator.post(`/reviews/${id}/hide`),
    await operator.post(`/reviews/${id}/restore`),
  ]);
  assert.ok(replies.includes(diner.id));
  for (const secret of [phone(7).slice(3), phoneHash, bookingId]) {
    assert.ok(!replies.includes(secret), secret);
  }
});

test("A deleted account's review still counts, with no name and no id", async (t) => {
  const { place, diner, write, listPath } = await start(t, { nickname: 'Leaving' });
  await write();
  await diner.delete('/me');
  const list = await place.staff.get(listPath);
  assert.deepEqual([list.reviewCount, list.items[0].author], [1, null]);
  assert.doesNotMatch(JSON.stringify(list), new RegExp(`Leaving|${diner.id}`));
  assert.equal(await place.staff.refused('GET', `/users/${diner.id}/reviews`), '404 not_found');
});

test('Staff cannot review their own restaurant, and can review another', async (t) => {
  const { server, place } = await start(t);
  const body = { ...REVIEW, ...(await visit(server, place, place.staff)) };
  assert.equal(await place.staff.refused('POST', '/reviews', body), '409 own_restaurant');

  const review = await reviewVisit(server, await server.restaurant(), place.staff);
  assert.equal(review.stars, REVIEW.stars);
});
