import { setTimeout as pause } from 'node:timers/promises';

// Lets a burst of changes become one frame, and the notifications go out first.
const SETTLE_MS = 20;
// The more followers a frame went to, the longer until the next, so no feed can hog the server.
// A frame without data makes each follower call again, so those are further apart.
const restAfter = (followers, source) => (source.load ? 20 : 500) + followers / 10;

/**
 * What open screens follow. A feed's name is its source's name and its parameters, joined by
 * colons. A source has `params` (their schema), and may have `allows(user, params)` and
 * `load(ctx, params)`, whose result goes in each frame.
 */
export function createFeeds(ctx, sources) {
  const feeds = new Map();

  async function sendRounds(feed) {
    feed.sending = true;
    await pause(SETTLE_MS);
    while (feed.followers.size > 0 && (feed.stale || feed.newcomers.size > 0)) {
      const devices = [...(feed.stale ? feed.followers : feed.newcomers)];
      feed.stale = false;
      feed.newcomers.clear();
      try {
        const data = await feed.source.load?.(ctx, feed.params);
        const frame = Buffer.from(JSON.stringify({ type: 'changed', feed: feed.name, data }));
        for (const device of devices) device.send(frame);
        await pause(restAfter(devices.length, feed.source));
      } catch (error) {
        ctx.log.warn({ err: error }, 'a feed could not be read');
        feed.stale = true;
        await pause(1000);
      }
    }
    feed.sending = false;
  }

  const wake = (feed) => feed.sending || sendRounds(feed);

  function markStale(feed) {
    feed.stale = true;
    wake(feed);
  }

  function parse(name) {
    const [sourceName, ...parts] = name.split(':');
    const source = Object.hasOwn(sources, sourceName) && sources[sourceName];
    const params = source && source.params.safeParse(parts).data;
    return params ? { name, source, params } : null;
  }

  function follow(device, wanted) {
    if (!feeds.has(wanted.name)) {
      feeds.set(wanted.name, { ...wanted, followers: new Set(), newcomers: new Set() });
    }
    const feed = feeds.get(wanted.name);
    if (feed.followers.has(device)) return;
    feed.followers.add(device);
    // The first frame closes the gap between the screen's own read and its following.
    feed.newcomers.add(device);
    wake(feed);
  }

  function unfollow(device, name) {
    const feed = feeds.get(name);
    feed.followers.delete(device);
    feed.newcomers.delete(device);
    if (feed.followers.size === 0) feeds.delete(name);
  }

  function replace(device, wanted) {
    const names = wanted.map(({ name }) => name);
    for (const name of device.feeds) if (!names.includes(name)) unfollow(device, name);
    for (const feed of wanted) follow(device, feed);
    device.feeds = names;
  }

  return {
    /** Makes the device follow those of `names` that exist and that its user may see. */
    async watch(device, names, loadUser) {
      const known = [...new Set(names)].map(parse).filter(Boolean);
      const user = known.some(({ source }) => source.allows) && (await loadUser());
      const mayFollow = ({ source, params }) =>
        !source.allows || (user && source.allows(user, params));
      if (device.isOpen) replace(device, known.filter(mayFollow));
    },

    leaveAll: (device) => replace(device, []),

    changed(name) {
      if (feeds.has(name)) return markStale(feeds.get(name));
      if (!name.endsWith('*')) return;
      for (const feed of feeds.values()) {
        if (feed.name.startsWith(name.slice(0, -1))) markStale(feed);
      }
    },
  };
}
