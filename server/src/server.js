import Fastify from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { defaultPublicUrl } from './config.js';
import { openContext } from './context.js';
import { notFound } from './errors.js';
import * as features from './features/index.js';
import { createPush } from './features/push/service.js';
import { api } from './http/api.js';
import { clientErrorHandler, errorHandler } from './http/errorHandler.js';
import { loggerOptions } from './http/log.js';
import { Request } from './http/Request.js';
import { securityHeaders } from './http/securityHeaders.js';
import { webApp } from './http/webApp.js';
import { createScheduler } from './scheduler.js';

const BODY_BYTES = 256 * 1024;
const SHUTDOWN_MS = 15_000;

// Closing waits for every connection, and one that was busy would be kept alive for a minute more.
function dropConnectionsAsTheyIdle(httpServer) {
  const timers = [
    setInterval(() => httpServer.closeIdleConnections(), 100),
    setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_MS),
  ];
  for (const timer of timers) timer.unref();
  httpServer.once('close', () => timers.forEach(clearTimeout));
}

/**
 * The whole server, ready but not yet listening. `adapters` replaces the clock (`now`) or the
 * `senders`; `routes` and `jobs` add to the features' own.
 */
export async function createServer(config, { adapters, routes = [], jobs = {} } = {}) {
  const app = Fastify({
    logger: loggerOptions(config),
    http: { IncomingMessage: Request },
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: config.trustProxy && ((_address, hop) => hop === 0),
    frameworkErrors: errorHandler,
    clientErrorHandler,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(
    ({ schema }) =>
      (data) =>
        JSON.stringify(schema.parse(data)),
  );
  app.setErrorHandler(errorHandler);
  app.setNotFoundHandler(() => {
    throw notFound('call');
  });

  const ctx = await openContext(config, app.log, adapters);
  const push = createPush(ctx, app.server, features);
  const scheduler = createScheduler(ctx, { ...features.jobsFor(push), ...jobs });
  app.addHook('preClose', () => {
    dropConnectionsAsTheyIdle(app.server);
    return push.close();
  });
  app.addHook('onClose', async () => {
    await scheduler.stop();
    await ctx.close();
  });

  app.addHook('onRequest', securityHeaders(config));
  await app.register(api, { prefix: '/api', ctx, routes: [...features.routes, ...routes] });
  await app.register(webApp);
  await app.ready();

  return {
    app,
    ctx,
    runJob: scheduler.run,
    close: () => app.close(),

    /** Starts listening and, unless `schedule` is false, the timed jobs. Returns the address. */
    async listen({ schedule = true } = {}) {
      // A released seat brings every watcher at once, more than the default backlog holds.
      await app.listen({ host: config.host, port: config.port, backlog: 16_384 });
      config.publicUrl ??= defaultPublicUrl(config, app.server.address().port);
      if (schedule) scheduler.start();
      return config.publicUrl;
    },
  };
}
