import { turnedOffBy } from '../accounts/service.js';

const UNREAD_BYTES = 1024 * 1024;
const REMEMBERED_NOTICES = 256;

export const PLANS_CHANGED = JSON.stringify({ type: 'changed', feed: 'me' });

export const CLOSE = { tryLater: 1013, overLimit: 1008, signedOut: 4401 };

/** One signed-in socket. */
export class Device {
  /** The names of the feeds that it follows. */
  feeds = [];
  #sentNotices = [];

  constructor(socket, token, signIn) {
    this.socket = socket;
    this.token = token;
    this.userId = signIn.user.id;
    this.sessionId = signIn.sessionId;
    this.refresh(signIn);
  }

  refresh({ user, takesPush }) {
    this.takesPush = takesPush;
    this.turnedOff = turnedOffBy(user);
  }

  wants(kind) {
    return this.takesPush && !this.turnedOff.includes(kind.setting);
  }

  get isOpen() {
    return this.socket.readyState === this.socket.OPEN;
  }

  /** Takes JSON as text or bytes. A reader that has fallen far behind is cut off, and catches up. */
  send(frame) {
    if (this.socket.bufferedAmount > UNREAD_BYTES) this.socket.terminate();
    else this.socket.send(frame, { binary: false });
  }

  /** A replay can overlap a live send, and the socket should still get the notification once. */
  sendNotification(kind, noticeId, frame) {
    if (!this.wants(kind)) return this.send(PLANS_CHANGED);
    if (this.#sentNotices.includes(noticeId)) return;
    if (this.#sentNotices.push(noticeId) > REMEMBERED_NOTICES) this.#sentNotices.shift();
    this.send(frame);
  }

  forgetSentNotices() {
    this.#sentNotices = [];
  }

  signOut() {
    this.socket.close(CLOSE.signedOut, 'Signed out');
  }
}
