import { SECOND } from '#rules/koreaTime.js';
import { backoff } from './random';

const SIGN_IN_ENDED = 4401;
const QUIET_BEFORE_PING = 25 * SECOND;
const ANSWER_WITHIN = 10 * SECOND;
const CHECK_WITHIN = 4 * SECOND;
const LONGEST_BACKOFF = 15 * SECOND;

/**
 * A signed-in socket that stays connected until closed. Listeners get the server's frames by type,
 * and two of our own: `dropped` when a connection is lost, and `refused` when the sign-in has ended.
 */
export function openSocket(url, token) {
  const listeners = new Set();
  let wire = null;
  let ready = false;
  let closed = false;
  let failures = 0;
  // The one thing awaited: the next attempt, the next ping, or an answer.
  let timer;

  const emit = (frame) => listeners.forEach(({ type, run }) => type === frame.type && run(frame));
  const write = (frame) => wire.send(JSON.stringify(frame));

  function after(delay, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function hangUp() {
    clearTimeout(timer);
    if (wire) Object.assign(wire, { onopen: null, onmessage: null, onclose: null }).close();
    wire = null;
    ready = false;
  }

  function retry() {
    hangUp();
    after(backoff(failures++, LONGEST_BACKOFF), connect);
    emit({ type: 'dropped' });
  }

  function ping(patience = ANSWER_WITHIN) {
    write({ type: 'ping' });
    after(patience, retry);
  }

  function close() {
    closed = true;
    hangUp();
  }

  function receive({ data }) {
    const frame = JSON.parse(data);
    if (frame.type === 'ready') ready = true;
    // Only a connection that has lasted resets the backoff, so one that keeps dropping slows down.
    if (frame.type === 'pong') failures = 0;
    after(QUIET_BEFORE_PING, () => ping());
    emit(frame);
  }

  function connect() {
    wire = new WebSocket(url);
    wire.onopen = () => write({ type: 'hello', token });
    wire.onmessage = receive;
    wire.onclose = ({ code }) => {
      if (code !== SIGN_IN_ENDED) return retry();
      close();
      emit({ type: 'refused' });
    };
    after(ANSWER_WITHIN, retry);
  }

  connect();

  return {
    close,
    on(type, run) {
      const listener = { type, run };
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Nothing is queued: whoever needs a frame to arrive sends it again on `ready`. */
    send(frame) {
      if (ready) write(frame);
    },
    /** For when the network may have changed: tests the connection, or stops waiting to make one. */
    check() {
      if (ready) ping(CHECK_WITHIN);
      else if (!wire && !closed) connect();
    },
  };
}
