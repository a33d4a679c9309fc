import { followFeeds } from '../src/services/feeds';
import { openSocket } from '../src/services/socket';
import { watchFeed } from '../src/stores/feeds';
import { FakeWebSocket } from './fakes/WebSocket';
import './render';

let socket;

beforeEach(() => {
  jest.useFakeTimers();
  socket = openSocket('ws://server', 'token-1');
});

afterEach(() => {
  socket.close();
  jest.useRealTimers();
});

test('it says hello first, and queues nothing from before it was ready', () => {
  socket.send({ type: 'sync' });
  FakeWebSocket.last.accept();

  expect(FakeWebSocket.last.sent).toEqual([{ type: 'hello', token: 'token-1' }]);
});

test('a connection that stops answering pings is replaced', () => {
  const first = FakeWebSocket.last;
  first.accept();
  jest.advanceTimersByTime(25_000);
  first.receive({ type: 'pong' });
  jest.advanceTimersByTime(34_000);
  expect([first.sentOfType('ping').length, first.closed]).toEqual([2, false]);

  jest.advanceTimersByTime(2000);
  expect([first.closed, FakeWebSocket.all.length]).toEqual([true, 2]);
});

test('attempts come further apart, up to a limit, and not in step with other phones', () => {
  const waits = Array.from({ length: 12 }, () => {
    const droppedAt = Date.now();
    FakeWebSocket.last.drop();
    jest.advanceTimersToNextTimer();
    return Date.now() - droppedAt;
  });
  const atLimit = waits.slice(4);

  expect(waits[0]).toBeLessThanOrEqual(1000);
  expect(Math.min(...atLimit)).toBeGreaterThan(3000);
  expect(Math.max(...atLimit)).toBeLessThanOrEqual(15_000);
  expect(new Set(atLimit).size).toBeGreaterThan(1);
});

test('a check skips the wait, but an ended sign-in is never tried again', () => {
  FakeWebSocket.last.drop();
  socket.check();
  FakeWebSocket.last.drop(4401);
  socket.check();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.all).toHaveLength(2);
});

test('a feed is watched until its last watcher leaves, across reconnections', () => {
  const stop = followFeeds(socket);
  const watched = () => {
    jest.advanceTimersByTime(1000);
    return FakeWebSocket.last.sentOfType('watch').map(({ feeds }) => feeds);
  };
  FakeWebSocket.last.accept();
  const [leaveFirst, leaveSecond] = [watchFeed('desk:r1'), watchFeed('desk:r1')];
  leaveFirst();
  expect(watched()).toEqual([['desk:r1']]);

  FakeWebSocket.last.drop();
  socket.check();
  FakeWebSocket.last.accept();
  leaveSecond();
  expect(watched()).toEqual([['desk:r1'], []]);
  stop();
});
