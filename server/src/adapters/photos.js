import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { PHOTO_LIMITS, photoUrlOf } from '#rules/photos.js';
import { invalidField, Refusal } from '../errors.js';

/** The longest side of each stored size, in pixels. */
export const PHOTO_SIZES = { large: 1600, small: 480 };

// Node has four worker threads, and files and name lookups need some of them.
const ENCODED_AT_ONCE = 2;
const MOST_WAITING = 100;

// JPEG, PNG and WebP. The other decoders, SVG's above all, never see an upload.
const SIGNATURES = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

function unreadable() {
  throw invalidField('photo', 'Send a whole JPEG, PNG or WebP picture', 'not_a_photo');
}

async function decoderFor(bytes) {
  if (!SIGNATURES.test(bytes.toString('hex', 0, 12))) unreadable();
  // Some phones write JPEGs that draw a harmless warning.
  const image = sharp(bytes, { failOn: 'error', limitInputPixels: false });
  const { format, isProgressive, width, height } = await image.metadata().catch(unreadable);
  const most = PHOTO_LIMITS[format === 'jpeg' && !isProgressive ? 'jpegPixels' : 'otherPixels'];
  if (width * height > most) {
    throw new Refusal(413, 'too_many_pixels', `This kind of picture may have ${most} pixels`);
  }
  return image;
}

const toJpeg = (image, side) =>
  image
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: '#fff' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(unreadable);

export async function createPhotoStore({ photoDir }) {
  await mkdir(photoDir, { recursive: true });
  const fileOf = (id, size) => path.join(photoDir, `${id}-${size}.jpg`);
  const inTurn = pLimit(ENCODED_AT_ONCE);

  async function store(source, id) {
    const bytes = Buffer.isBuffer(source) ? source : await readFile(source);
    const large = await toJpeg(await decoderFor(bytes), PHOTO_SIZES.large);
    const write = (size, jpeg) => writeFile(fileOf(id, size), jpeg, { flush: true });
    await Promise.all([
      write('large', large),
      toJpeg(sharp(large), PHOTO_SIZES.small).then((small) => write('small', small)),
    ]);
    return photoUrlOf(id);
  }

  return {
    fileOf,

    /**
     * Stores a picture upright and without its metadata, and returns its address. `source` is its
     * bytes, or a file, which is not read until its turn comes.
     */
    async save(source, id = randomUUID()) {
      if (inTurn.pendingCount >= MOST_WAITING) {
        throw new Refusal(429, 'rate_limited', 'Too many photos are waiting. Try again shortly.');
      }
      return inTurn(store, source, id);
    },

    remove: (id) =>
      Promise.all(Object.keys(PHOTO_SIZES).map((size) => rm(fileOf(id, size), { force: true }))),
  };
}
