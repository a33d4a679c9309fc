import { described, notificationRows } from '../notifications/service.js';

// A frame is put together as text, so that what many recipients share is serialised once.
const openingOf = (id, kind, shared) =>
  JSON.stringify({ type: 'notification', id, kind, ...shared }).slice(0, -1);

const frameOf = (opening, own) => `${opening},${JSON.stringify(own).slice(1)}`;

/** Gets stored notifications onto this server's sockets. */
export function createDelivery(ctx, kinds, devicesOf) {
  async function sendStored(rows, devicesFor) {
    for (const { noticeId, userId, kind, fields } of await described(ctx, kinds, rows)) {
      const frame = frameOf(openingOf(noticeId, kind), fields);
      for (const device of devicesFor(userId))
        device.sendNotification(kinds[kind], noticeId, frame);
    }
  }

  return {
    /** For a notice that this server has just committed: no read, and no waiting. */
    sendCommitted(noticeId, { kind, recipients }) {
      const openings = new Map();
      for (const { userId, shared, own } of recipients) {
        for (const device of devicesOf(userId)) {
          if (!openings.has(shared)) openings.set(shared, openingOf(noticeId, kind, shared));
          device.sendNotification(kinds[kind], noticeId, frameOf(openings.get(shared), own));
        }
      }
    },

    /** For a notice that another server has committed. */
    async sendAnnounced(noticeId) {
      const rows = await notificationRows(ctx).where('noticeId', '=', noticeId).execute();
      const connected = rows.filter(({ userId }) => devicesOf(userId).length > 0);
      await sendStored(connected, devicesOf);
    },

    /** Sends a device all that its user has not acknowledged. */
    async replay(device) {
      if (!device.takesPush) return;
      const rows = await notificationRows(ctx)
        .where('userId', '=', device.userId)
        .orderBy('noticeId')
        .execute();
      await sendStored(
        rows.filter(({ kind }) => device.wants(kinds[kind])),
        () => [device],
      );
    },
  };
}
