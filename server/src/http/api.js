import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { PHOTO_LIMITS } from '#rules/photos.js';
import manifest from '../../../package.json' with { type: 'json' };
import { Refusal, unauthorized } from '../errors.js';
import { findSignIn } from '../features/accounts/service.js';
import { toFastifyRoute } from './route.js';

const openapi = {
  openapi: '3.1.0',
  info: { title: 'Binjari', version: manifest.version },
  components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
};

/** Everything under /api. A call needs a sign-in unless its route says otherwise. */
export async function api(app, { ctx, routes }) {
  const { config } = ctx;
  app.decorateRequest('user', null);
  app.decorateRequest('sessionId', null);

  // Tokens are sent by hand and never as cookies, so another origin gains nothing by calling. The
  // demo hands out sign-ins, so it stays closed to pages from elsewhere.
  await app.register(cors, {
    origin: config.demo ? /^http:\/\/(localhost|127\.0\.0\.1):\d+$/ : '*',
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['Binjari-Alerted', 'Retry-After'],
    maxAge: 7200,
  });
  await app.register(multipart, {
    limits: { fileSize: PHOTO_LIMITS.bytes, files: 1, fields: 5, fieldSize: 1024 },
  });
  await app.register(swagger, { openapi, transform: jsonSchemaTransform });
  await app.register(rateLimit, {
    global: false,
    cache: 100_000,
    timeWindow: 60_000,
    keyGenerator: ({ user, ip }) => user?.id ?? ip,
    max: ({ user }) => (user ? config.callsPerUserMinute : config.callsPerAddressMinute),
    errorResponseBuilder: (_request, { after }) =>
      new Refusal(429, 'rate_limited', `Too many calls. Try again in ${after}.`),
  });
  const countCall = app.rateLimit();

  app.addHook('onRequest', async (request, reply) => {
    const { headers } = request;
    const { access, unmetered } = request.routeOptions.config;
    const token = access !== 'anyone' && /^Bearer +(\S+)$/i.exec(headers.authorization)?.[1];
    const signIn = token && (await findSignIn(ctx, token));
    if (signIn) Object.assign(request, { user: signIn.user, sessionId: signIn.sessionId });
    if (!unmetered) await countCall.call(app, request, reply);
    if (access !== 'anyone' && !signIn) throw unauthorized();

    reply.header('cache-control', 'no-store');
    // Many clients name a content type even when an action has no body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
  });

  // A route's `parser` plugin gets a scope of its own, so every other call takes JSON only.
  for (const route of routes) {
    app.register(async (scope) => {
      if (route.parser) await scope.register(route.parser);
      scope.route(toFastifyRoute(ctx, route));
    });
  }
  app.get('/openapi.json', { config: { access: 'anyone' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
}
