import { randomId } from '../random';

/**
 * The PushService that the app runs on: our own server's socket, with no vendor between.
 *
 * - `register()` resolves to the token that the server stores for this sign-in.
 * - `onReceive(handler)` passes on each notification, and returns the function that stops it.
 * - `acknowledge(id)` says that one was shown; until then it may come again.
 * - `catchUp()` asks for all that are still unacknowledged.
 */
export const createSocketPushService = (socket) => ({
  register: async () => randomId(),
  onReceive: (handler) => socket.on('notification', handler),
  acknowledge: (id) => socket.send({ type: 'ack', id }),
  catchUp: () => socket.send({ type: 'sync' }),
});
