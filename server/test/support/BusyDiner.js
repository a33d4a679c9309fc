import { randomInt, randomUUID } from 'node:crypto';
import { clientOf } from './client.js';

/**
 * A diner who sets alerts, books and cancels without rest, and remembers every answer. As in the
 * app, a call that went unanswered is sent again under the same Idempotency-Key.
 */
export class BusyDiner {
  /** Each booking's state, by id, as the server last answered. */
  bookings = new Map();
  alertIds = new Set();
  /** The sum of `alerted` over this diner's cancellations. */
  alerted = 0;
  answered = 0;
  unanswered = 0;
  /** The call that awaits its answer. */
  pending = null;
  sockets = [];
  /** For each notification whose acknowledgement is known to be stored, the first socket after. */
  acknowledgedBefore = new Map();
  #held = null;

  constructor({ id, token }, slot, alert) {
    Object.assign(this, { id, token, slot, alert });
  }

  async connect(url) {
    this.api = clientOf(url, this.token);
    this.sockets.push(await this.api.connect({ push: false }));
  }

  /** Acknowledges all that the latest connection has been sent. */
  async acknowledgeAll() {
    const socket = this.sockets.at(-1);
    const pushes = await socket.notifications();
    if (pushes.length === 0) return;
    await socket.acknowledge(...pushes);
    for (const { id } of pushes) this.acknowledgedBefore.set(id, this.sockets.length);
  }

  #nextCall() {
    if (randomInt(3) === 0) return { path: '/alerts', body: this.alert };
    if (this.#held) return { path: `/bookings/${this.#held}/cancel` };
    return { path: '/bookings', body: { slotId: this.slot.id, partySize: 2 } };
  }

  /** Makes one call, and says whether it was answered. */
  async act() {
    this.pending ??= { ...this.#nextCall(), key: randomUUID() };
    const { path, body, key } = this.pending;
    const answer = await this.api
      .call('POST', path, body, { 'idempotency-key': key })
      .catch(() => null);
    if (!answer || answer.status >= 500) {
      this.unanswered++;
      return false;
    }

    this.pending = null;
    if (answer.body.code === 'just_taken') return true;
    if (answer.status >= 400) throw new Error(`${path}: ${JSON.stringify(answer.body)}`);
    const { id, state, alerted = 0 } = answer.body;
    this.answered++;
    this.alerted += alerted;
    if (path === '/alerts') this.alertIds.add(id);
    else {
      this.bookings.set(id, state);
      this.#held = state === 'confirmed' ? id : null;
    }
    return true;
  }
}
