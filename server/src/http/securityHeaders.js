import helmet from 'helmet';

/** An onRequest hook. Helmet's Fastify plugin would parse these options again for every call. */
export function securityHeaders({ publicUrl }) {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        // It would break a server on plain HTTP, such as the demo on a home network.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: publicUrl?.startsWith('https:') ?? false,
  });
  return (request, reply, done) => setHeaders(request.raw, reply.raw, done);
}
