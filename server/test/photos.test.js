import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import sharp from 'sharp';
import { DAY } from '#rules/koreaTime.js';
import { PHOTO_LIMITS } from '#rules/photos.js';
import { photoForm, picture, upload } from './support/photos.js';
import { RESTAURANT, startServer, startWithRestaurant, tally, times } from './support/server.js';

const download = async (server, url) =>
  Buffer.from(await (await fetch(server.url + url)).arrayBuffer());

const isStored = async (server, url) => (await fetch(server.url + url)).ok;
const send = (person, bytes, field) => person.refused('POST', '/photos', photoForm(bytes, field));

test("a phone's photo is stored upright, in two sizes, with no GPS or other metadata", async (t) => {
  const server = await startServer(t);
  const taken = await picture(4032, 3024)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 32/1 40/1' } })
    .jpeg()
    .toBuffer();
  const original = await sharp(taken).metadata();
  assert.deepEqual([original.orientation, Boolean(original.exif)], [6, true]);
  const url = await upload(await server.diner(), taken);

  for (const [query, size] of Object.entries({ '': [1200, 1600], '?size=small': [360, 480] })) {
    const stored = await sharp(await download(server, url + query)).metadata();
    assert.deepEqual([stored.format, stored.width, stored.height], ['jpeg', ...size]);
    assert.equal(stored.exif ?? stored.xmp ?? stored.iptc ?? stored.orientation, undefined);
  }
});

test('a file is judged by its content, and a refused one leaves nothing behind', async (t) => {
  const server = await startServer(t);
  const diner = await server.diner();
  const jpeg = await picture(800, 600).jpeg().toBuffer();
  const refused = {
    svg: '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    text: 'Not a picture',
    empty: '',
    tiff: await picture().tiff().toBuffer(),
    'cut short': jpeg.subarray(0, jpeg.length / 2),
    'only a signature': jpeg.subarray(0, 4),
  };
  for (const [kind, bytes] of Object.entries(refused)) {
    assert.equal(await send(diner, bytes), '400 not_a_photo', kind);
  }
  assert.deepEqual(await readdir(server.ctx.config.photoDir), []);

  for (const format of ['png', 'webp']) {
    assert.equal(await send(diner, await picture().toFormat(format).toBuffer()), '201', format);
  }
});

test('a body that holds no photo is a 400', async (t) => {
  const diner = await (await startServer(t)).diner();
  const broken = { 'content-type': 'multipart/form-data; boundary=x' };
  assert.equal(await send(diner, 'x', 'picture'), '400 invalid_input');
  assert.equal(await diner.refused('POST', '/photos'), '400 invalid_input');
  assert.equal(await diner.refused('POST', '/photos', { photo: 'x' }), '400 invalid_input');
  assert.equal(await diner.refused('POST', '/photos', '--x', broken), '400 invalid_input');
});

test('too many bytes or pixels are refused, but a plain JPEG may be the larger', async (t) => {
  const diner = await (await startServer(t)).diner();
  const huge = picture(8000, 6400);
  const png = await huge.clone().png({ compressionLevel: 1 }).toBuffer();
  assert.equal(await send(diner, Buffer.alloc(PHOTO_LIMITS.bytes + 1)), '413 too_large');
  assert.equal(await send(diner, png), '413 too_many_pixels');
  assert.equal(await send(diner, await huge.jpeg({ optimiseCoding: false }).toBuffer()), '201');
});

test("a user's uploads are limited for the day, even when sent at once", async (t) => {
  const server = await startServer(t);
  const diner = await server.diner();
  const jpeg = await picture().jpeg().toBuffer();
  await upload(diner);
  await server.ctx.transaction((tx) =>
    tx.db
      .updateTable('quotas')
      .set({ used: PHOTO_LIMITS.perDay - 3 })
      .execute(),
  );

  assert.deepEqual(tally(await times(6, () => send(diner, jpeg))), {
    201: 3,
    '429 photo_limit': 3,
  });
  assert.equal(await send(await server.diner(), jpeg), '201');
  server.clock.advance(DAY);
  assert.equal(await send(diner, jpeg), '201');
});

test("only one's own uploads can be attached", async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const owner = await server.diner();
  const photos = [await upload(owner)];
  const change = (urls) =>
    place.staff.refused('PATCH', `/restaurants/${place.id}`, { photos: urls });

  assert.equal(await change(photos), '400 unknown_photo');
  assert.equal(await change(['https://photos.example/a.jpg']), '400 invalid_input');
  assert.deepEqual((await owner.post('/restaurants', { ...RESTAURANT, photos })).photos, photos);
});

test('an upload is deleted two days after anything last showed it', async (t) => {
  const { server, place } = await startWithRestaurant(t);
  const urls = await times(3, () => upload(place.staff));
  const [kept, removed, neverUsed] = urls;
  const show = (photos) => place.staff.refused('PATCH', `/restaurants/${place.id}`, { photos });
  async function storedADayLater() {
    server.clock.advance(DAY);
    await server.runJob('prunePhotos');
    return Promise.all(urls.map((url) => isStored(server, url)));
  }

  await show([kept, removed]);
  assert.deepEqual(await storedADayLater(), [true, true, true]);
  await show([kept]);
  assert.deepEqual(await storedADayLater(), [true, true, false]);
  assert.deepEqual(await storedADayLater(), [true, false, false]);
  assert.equal(await show([kept, neverUsed]), '400 unknown_photo');
});
