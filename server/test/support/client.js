import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';

const WAIT_MS = 45_000;

/** Polls until `check` gives something truthy, and returns that. */
export async function until(check, what = 'the condition') {
  const deadline = Date.now() + WAIT_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    assert.ok(Date.now() < deadline, `Gave up waiting for ${what}`);
    await new Promise((resolve) => setTimeout(resolve, 10));
  }
}

/** A socket that keeps every frame that it is sent. */
export async function openSocket(url, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/api/push`, options);
  const frames = [];
  const closed = new Promise((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => frames.push(JSON.parse(data)));
  await once(socket, 'open');
  socket.on('error', () => {});

  const ofType = (type) => frames.filter((frame) => frame.type === type);
  const send = (frame) => socket.send(JSON.stringify(frame));
  return {
    socket,
    frames,
    send,
    /** Resolves with the close code. */
    closed,
    /** The first frame, past or future, that passes the check. */
    frame: (check) => until(() => frames.find(check), 'a frame'),
    notification: (kind) =>
      until(() => frames.find((frame) => frame.kind === kind), `a ${kind} notification`),
    /** All the notifications that this server has sent so far: its pong comes behind them. */
    async notifications() {
      const pongs = ofType('pong').length;
      send({ type: 'ping' });
      await until(() => ofType('pong').length > pongs, 'a pong');
      return ofType('notification');
    },
    /** Resolves once the acknowledgements are stored, which a sync waits for. */
    async acknowledge(...notifications) {
      for (const { id } of notifications) send({ type: 'ack', id });
      send({ type: 'sync' });
      await this.notifications();
    },
    close() {
      socket.close();
      return closed;
    },
  };
}

export const outcomeOf = ({ status, body }) =>
  status < 300 ? `${status}` : `${status} ${body.code}`;

/**
 * Calls the API over HTTP as the holder of `token`. `call` gives `{status, body, headers}`. `get`,
 * `post` and the rest expect success and give the body. `refused` expects failure and gives
 * "STATUS code".
 */
export function clientOf(url, token) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    assert.ok(answer.status < 300, `${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  const client = {
    token,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    delete: succeeding('DELETE'),

    refused: async (...request) => outcomeOf(await call(...request)),

    book: (slot, partySize = 2) => client.post('/bookings', { slotId: slot.id, partySize }),

    /** The outcome of a booking that may be refused: "201", or "STATUS code". */
    async tryToBook(slot, partySize = 2) {
      return outcomeOf(await call('POST', '/bookings', { slotId: slot.id, partySize }));
    },

    cancel: (booking) => client.post(`/bookings/${booking.id}/cancel`),

    register: () => client.post('/me/push-tokens', { token: `device-${token.slice(0, 8)}` }),

    /** The notifications that a new connection is sent. It acknowledges none. */
    async waiting() {
      const socket = await client.connect();
      const notifications = await socket.notifications();
      await socket.close();
      return notifications;
    },

    /** A signed-in socket. With `push: false` the sign-in registers no push token. */
    async connect({ push = true, ...options } = {}) {
      if (push) await client.register();
      const socket = await openSocket(url, options);
      socket.send({ type: 'hello', token });
      await socket.frame(({ type }) => type === 'ready');
      return socket;
    },
  };
  return client;
}
