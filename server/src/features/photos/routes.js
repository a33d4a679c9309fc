import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { PHOTO_SIZES } from '../../adapters/photos.js';
import { notFound } from '../../errors.js';

export const routes = [
  {
    call: 'GET /photos/:id',
    summary: 'A stored photo, as JPEG',
    access: 'anyone',
    options: { config: { unmetered: true } },
    query: z.object({ size: z.enum(Object.keys(PHOTO_SIZES)).default('large') }),
    replies: { 200: z.unknown() },
    async handle(ctx, { params, query }, reply) {
      const jpeg = await readFile(ctx.photos.fileOf(params.id, query.size)).catch((error) => {
        throw error.code === 'ENOENT' ? notFound('photo') : error;
      });
      reply.type('image/jpeg').header('cache-control', 'public, max-age=31536000, immutable');
      return jpeg;
    },
  },
];
