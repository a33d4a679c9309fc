import { readFile } from 'node:fs/promises';
import { z } from 'zod';
import { PHOTO_SIZES } from '../../adapters/photos.js';
import { invalidField, notFound } from '../../errors.js';
import { admitUpload } from './service.js';

function noPhoto() {
  throw invalidField('photo', 'Send one file, as the multipart field "photo"');
}

/** The upload goes to a temporary file, so slow senders hold no memory. */
async function receive(request) {
  const { files } = await request.saveRequestFiles().catch((error) => {
    // A failing disk is ours to report; anything else here is a malformed body.
    if (error.statusCode === 413 || error.syscall) throw error;
    noPhoto();
  });
  return files.find(({ fieldname }) => fieldname === 'photo')?.filepath ?? noPhoto();
}

export const routes = [
  {
    call: 'POST /photos',
    summary: 'Upload a JPEG, PNG or WebP as the multipart field "photo"',
    replies: { 201: z.object({ url: z.string() }) },
    async handle(ctx, request) {
      if (!request.isMultipart()) noPhoto();
      const id = await ctx.transaction((tx) => admitUpload(tx, request.user));
      return { url: await ctx.photos.save(await receive(request), id) };
    },
  },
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
