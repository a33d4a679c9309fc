import { WebSocketServer } from 'ws';
import { FRAME_BYTES, serveSocket } from './connection.js';
import { createHub } from './hub.js';

const GOING_AWAY = 1001;

/**
 * The socket at /api/push. It sits beside Fastify's routes, not among them, since a route would
 * keep a request and a reply alive for as long as each socket lasts.
 */
export function createPush(ctx, httpServer, features) {
  const hub = createHub(ctx, features);
  const sockets = new WebSocketServer({
    noServer: true,
    path: '/api/push',
    maxPayload: FRAME_BYTES,
    closeTimeout: 2000,
  });

  httpServer.on('upgrade', (request, stream, head) =>
    sockets.handleUpgrade(request, stream, head, (socket) => {
      // The library closes a socket that breaks the protocol, and there is nothing to add.
      socket.on('error', () => {});
      serveSocket(socket, ctx, hub);
    }),
  );

  return {
    flushAcknowledgements: hub.flushAcknowledgements,
    async close() {
      for (const socket of sockets.clients) socket.close(GOING_AWAY, 'Restarting');
      await new Promise((resolve) => sockets.close(resolve));
      await hub.flushAcknowledgements();
    },
  };
}
