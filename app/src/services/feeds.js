import { useFeeds } from '../stores/feeds';
import { queryClient, readKey, refreshPlans, refreshReads } from './cache';

const MOST_FEEDS = 40;

export const slotsPath = (restaurantId) => `/restaurants/${restaurantId}/slots`;

export const queuePath = (restaurantId) => `/restaurants/${restaurantId}/waitlist`;

// These feeds' frames carry the data, so thousands of open screens cause no refetch.
// Each gives the read that its frame answers, and that answer.
const CARRIED = {
  slots: (items, restaurantId, date) => [
    readKey(slotsPath(restaurantId), { date }),
    { items, nextCursor: null },
  ],
  queue: (queue, restaurantId) => [readKey(queuePath(restaurantId)), queue],
};

function store(feed, data) {
  const [source, ...params] = feed.split(':');
  const [queryKey, answer] = CARRIED[source](data, ...params);
  // An answer still on its way may be older than this frame.
  queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, answer);
  useFeeds.setState(({ latest }) => ({
    latest: { ...latest, [feed]: { data, receivedAt: Date.now() } },
  }));
}

/** Keeps the socket's feeds equal to those that components watch, and applies what they bring. */
export function followFeeds(socket) {
  let requested = [];
  let timer;

  function request() {
    const { watchers, latest } = useFeeds.getState();
    const feeds = Object.keys(watchers).slice(-MOST_FEEDS).sort();
    if (String(feeds) === String(requested)) return;
    requested = feeds;
    const kept = Object.entries(latest).filter(([feed]) => feeds.includes(feed));
    useFeeds.setState({ latest: Object.fromEntries(kept) });
    socket.send({ type: 'watch', feeds });
  }

  function apply({ feed, data }) {
    if (feed === 'me') {
      refreshPlans();
      refreshReads(({ queryKey: [path] }) => path === '/me');
    } else if (!CARRIED[feed.split(':')[0]]) refreshReads(({ meta }) => meta?.feed === feed);
    else if (requested.includes(feed)) store(feed, data);
  }

  const forget = () => useFeeds.setState({ latest: {} });

  const stops = [
    socket.on('changed', apply),
    socket.on('dropped', forget),
    socket.on('ready', () => {
      requested = [];
      request();
    }),
    // One screen giving way to another makes one frame, however many feeds each has.
    useFeeds.subscribe(({ watchers }, before) => {
      if (watchers === before.watchers) return;
      clearTimeout(timer);
      timer = setTimeout(request);
    }),
  ];

  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    forget();
  };
}
