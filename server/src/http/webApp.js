import fastifyStatic from '@fastify/static';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { notFound } from '../errors.js';

const root = fileURLToPath(new URL('../../../app/dist', import.meta.url));
const HASHED_NAME = /[0-9a-f]{32}/;

/** Serves the web build. A path that names no file is one of the app's own links. */
export async function webApp(app) {
  if (!existsSync(root)) return;
  await app.register(fastifyStatic, {
    root,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        'cache-control',
        HASHED_NAME.test(path.basename(file)) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.get('/*', (request, reply) => {
    const file = request.params['*'];
    if (/^api(\/|$)/.test(file)) throw notFound('call');
    reply.header('vary', 'accept-encoding');
    return reply.sendFile(path.extname(file) ? file : 'index.html');
  });
}
