import { z } from 'zod';
import { id } from '#rules/inputs/fields.js';
import { findSignIn } from '../accounts/service.js';
import { CLOSE, Device } from './Device.js';

export const FRAME_BYTES = 4096;
const FEEDS_A_SOCKET = 40;
const FRAMES_A_HEARTBEAT = 600;

const hello = z.object({ type: z.literal('hello'), token: z.string() });

const laterFrame = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ack'), id }),
  z.object({ type: z.literal('watch'), feeds: z.array(z.string()).max(FEEDS_A_SOCKET) }),
  z.object({ type: z.enum(['sync', 'ping']) }),
]);

const READY = JSON.stringify({ type: 'ready' });
const PONG = JSON.stringify({ type: 'pong' });

function read(schema, data) {
  try {
    return schema.safeParse(JSON.parse(data)).data;
  } catch {
    return undefined;
  }
}

/** Speaks the protocol on one socket, from its hello to its close. */
export function serveSocket(socket, ctx, hub) {
  const { helloMs, heartbeatMs } = ctx.config.socket;
  let device = null;
  let turn = Promise.resolve();
  let frames = 0;
  let answered = true;

  const refuse = () => socket.close(CLOSE.signedOut, 'Sign in first');
  const helloTimer = setTimeout(() => socket.close(CLOSE.overLimit, 'No hello'), helloMs);
  const heartbeat = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    frames = 0;
    socket.ping();
  }, heartbeatMs);

  async function greet(data) {
    clearTimeout(helloTimer);
    const token = read(hello, data)?.token;
    const signIn = token && (await findSignIn(ctx, token));
    if (!signIn) return refuse();
    if (socket.readyState !== socket.OPEN) return;
    device = new Device(socket, token, signIn);
    device.send(READY);
    await hub.join(device);
  }

  function answer(frame) {
    switch (frame?.type) {
      case 'ack':
        return hub.acknowledge(device, frame.id);
      case 'watch':
        return hub.watch(device, frame.feeds);
      case 'sync':
        device.forgetSentNotices();
        return hub.catchUp(device);
      case 'ping':
        return device.send(PONG);
    }
  }

  function withinRate() {
    if (++frames > FRAMES_A_HEARTBEAT) socket.close(CLOSE.overLimit, 'Too many frames');
    return frames <= FRAMES_A_HEARTBEAT;
  }

  socket.on('message', (data) => {
    if (!withinRate()) return;
    // Frames are handled in order, so one sent right behind the hello finds its device.
    turn = turn
      .then(() => {
        if (device) return answer(read(laterFrame, data));
        if (socket.readyState === socket.OPEN) return greet(data);
      })
      .catch((error) => hub.fail(socket, error));
  });
  socket.on('ping', withinRate);
  socket.on('pong', () => (answered = true));
  socket.on('close', () => {
    clearTimeout(helloTimer);
    clearInterval(heartbeat);
    if (device) hub.leave(device);
  });
}
