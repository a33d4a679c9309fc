import pLimit from 'p-limit';
import { userFeed } from '#rules/feeds.js';
import { findSignIn } from '../accounts/service.js';
import { createAcknowledgements } from './acknowledgements.js';
import { createDelivery } from './delivery.js';
import { CLOSE, PLANS_CHANGED } from './Device.js';
import { createFeeds } from './feeds.js';

const SOCKETS_A_SIGN_IN = 20;
const CATCH_UPS_AT_ONCE = 4;
const USER_FEED_PREFIX = userFeed('');
const NONE = [];

/** This server's signed-in sockets, and what each hears when something is committed. */
export function createHub(ctx, { notificationKinds, feedSources }) {
  const devicesByUser = new Map();
  const devicesOf = (userId) => devicesByUser.get(userId) ?? NONE;
  const devicesOfSignIn = ({ userId, sessionId }) =>
    devicesOf(userId).filter((device) => !sessionId || device.sessionId === sessionId);

  const acknowledgements = createAcknowledgements(ctx);
  const delivery = createDelivery(ctx, notificationKinds, devicesOf);
  const feeds = createFeeds(ctx, feedSources);

  // A socket that may have missed something is closed, so that its app reconnects and catches up.
  function fail(socket, error) {
    ctx.log.warn({ err: error }, 'closing a socket that could not be served');
    socket.close(CLOSE.tryLater, 'Try again');
  }

  async function catchUp(device) {
    try {
      await acknowledgements.flush();
      // Read again now that the device hears events: it may have signed out or registered since.
      const signIn = await findSignIn(ctx, device.token);
      if (!signIn) return device.signOut();
      device.refresh(signIn);
      await delivery.replay(device);
    } catch (error) {
      fail(device.socket, error);
    }
  }

  const sweeping = pLimit(CATCH_UPS_AT_ONCE);
  function sweep() {
    feeds.changed('*');
    sweeping.clearQueue();
    for (const device of [...devicesByUser.values()].flat()) {
      sweeping(async () => {
        if (!device.isOpen) return;
        await catchUp(device);
        device.send(PLANS_CHANGED);
      });
    }
  }

  function updateDevices({ userId, sessionId, ...changes }) {
    for (const device of devicesOfSignIn({ userId, sessionId })) {
      catchUp(Object.assign(device, changes));
    }
  }

  ctx.events
    .on('notice', (noticeId, committed) => {
      if (committed) delivery.sendCommitted(noticeId, committed);
      else if (devicesByUser.size > 0) delivery.sendAnnounced(noticeId).catch(sweep);
    })
    .on('changed', (name) => {
      if (!name.startsWith(USER_FEED_PREFIX)) return feeds.changed(name);
      const userId = name.slice(USER_FEED_PREFIX.length);
      for (const device of devicesOf(userId)) device.send(PLANS_CHANGED);
    })
    .on('pushTokenSet', updateDevices)
    .on('settingsChanged', updateDevices)
    .on('signedOut', (signIn) => devicesOfSignIn(signIn).forEach((device) => device.signOut()))
    .on('gap', sweep);

  return {
    catchUp,
    fail,
    flushAcknowledgements: acknowledgements.flush,
    acknowledge: (device, noticeId) => acknowledgements.add(noticeId, device.userId),
    watch: (device, names) =>
      feeds.watch(device, names, async () => (await findSignIn(ctx, device.token))?.user),

    join(device) {
      const siblings = devicesOfSignIn(device).filter(({ isOpen }) => isOpen);
      if (siblings.length >= SOCKETS_A_SIGN_IN) {
        siblings[0].socket.close(CLOSE.overLimit, 'Too many sockets');
      }
      devicesByUser.set(device.userId, [...devicesOf(device.userId), device]);
      return catchUp(device);
    },

    leave(device) {
      feeds.leaveAll(device);
      const others = devicesOf(device.userId).filter((each) => each !== device);
      if (others.length > 0) devicesByUser.set(device.userId, others);
      else devicesByUser.delete(device.userId);
      // Its next connection may be to another server, which must not replay what it has shown.
      acknowledgements.flush();
    },
  };
}
