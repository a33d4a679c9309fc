import { randomUUID } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

/** The longest side of each stored size, in pixels. */
export const PHOTO_SIZES = { large: 1600, small: 480 };

export async function createPhotoStore({ photoDir }) {
  await mkdir(photoDir, { recursive: true });
  const fileOf = (id, size) => path.join(photoDir, `${id}-${size}.jpg`);

  return {
    fileOf,

    /** Stores the picture upright and without its metadata, and returns its address. */
    async save(bytes) {
      const id = randomUUID();
      for (const [size, side] of Object.entries(PHOTO_SIZES)) {
        const jpeg = await sharp(bytes)
          .autoOrient()
          .resize(side, side, { fit: 'inside', withoutEnlargement: true })
          .flatten({ background: '#fff' })
          .jpeg({ quality: 82 })
          .toBuffer();
        await writeFile(fileOf(id, size), jpeg, { flush: true });
      }
      return `/api/photos/${id}`;
    },
  };
}
