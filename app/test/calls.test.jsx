import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { recurringSlotsInput } from '#rules/inputs/booking.js';
import { useForm, usePagedRead, useRead, useWrite } from '../src/hooks';
import { keepCacheStored, queryClient, withinStorageLimit } from '../src/services/cache';
import { http } from '../src/services/http';
import { watchReachability } from '../src/services/reachability';
import { useSession } from '../src/stores/session';
import { api, Providers } from './render';

const mount = (hook) => renderHook(hook, { wrapper: Providers }).result;
const mountWrite = () => mount(() => useWrite((data) => ({ url: '/things', data })));

async function run(write, input) {
  const before = api.history.post.length;
  await act(async () => write.current.run(input));
  await waitFor(() => expect(api.history.post).toHaveLength(before + 1));
  await waitFor(() => expect(write.current.busy).toBe(false));
  return api.history.post.at(-1).headers['Idempotency-Key'];
}

describe('a write', () => {
  test('tapped twice is one call', async () => {
    api.onPost().reply(201, {});
    const write = mountWrite();
    await act(async () => [1, 2].forEach(() => write.current.run({ seats: 2 })));

    await waitFor(() => expect(write.current.succeeded).toBe(true));
    expect(api.history.post).toHaveLength(1);
  });

  test('keeps its key after a timeout, and takes a new one after an answer or a change', async () => {
    api.onPost().timeoutOnce().onPost().replyOnce(409, { code: 'just_taken' }).onPost().timeout();
    const write = mountWrite();
    const keys = [];
    for (const seats of [2, 2, 2, 3]) keys.push(await run(write, { seats }));

    expect(keys.map((key) => keys.indexOf(key))).toEqual([0, 0, 2, 3]);
    await waitFor(() => expect(write.current.errorText).toMatch(/took too long/));
  });

  test('is disabled while the server is away, and is not replayed when it returns', async () => {
    api.onPost().networkError();
    api.onGet('/health').reply(200, {});
    const stop = watchReachability();
    const write = mountWrite();
    await run(write, {});
    expect(write.current.disabled).toBe(true);

    await waitFor(() => expect(write.current.disabled).toBe(false));
    expect(api.history.post).toHaveLength(1);
    stop();
  });
});

describe('a 401', () => {
  test('ends the sign-in and empties the cache', async () => {
    useSession.setState({ token: 'old' });
    queryClient.setQueryData(['/me/plans'], { bookings: [] });
    api.onGet().reply(401, { code: 'unauthorized' });

    await expect(http.get('/me')).rejects.toMatchObject({ code: 'unauthorized' });
    expect(useSession.getState()).toEqual({ token: null, expired: true });
    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });

  test('that arrives after a change of account leaves the new one alone', async () => {
    useSession.setState({ token: 'old' });
    api.onGet().reply(() => {
      useSession.setState({ token: 'new' });
      return [401, { code: 'unauthorized' }];
    });

    await expect(http.get('/me')).rejects.toThrow();
    expect(useSession.getState().token).toBe('new');
  });
});

describe('reads', () => {
  test('are stored on the device only when marked for offline use', async () => {
    api.onGet('/kept').reply(200, 'kept-data').onGet('/passing').reply(200, 'passing-data');
    const stop = keepCacheStored();
    mount(() => [useRead('/passing'), useRead('/kept', { offline: true })]);

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('binjari.cache')).toContain('kept-data'),
    );
    expect(await AsyncStorage.getItem('binjari.cache')).not.toContain('passing-data');
    stop();
  });

  test("past the storage limit give way to the user's own and to the newest", () => {
    const read = (path, dataUpdatedAt) => ({
      queryKey: [path],
      state: { dataUpdatedAt, data: 'x'.repeat(250_000) },
    });
    const kept = withinStorageLimit([
      read('/menus/old', 2),
      read('/menus/new', 3),
      read('/me/plans', 1),
    ]);

    expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['/me/plans', '/menus/new']);
  });

  test('in pages follow the cursor', async () => {
    api
      .onGet()
      .reply(({ params }) => [
        200,
        params.cursor ? { items: [2], nextCursor: null } : { items: [1], nextCursor: 'next' },
      ]);
    const list = mount(() => usePagedRead('/things'));
    await waitFor(() => expect(list.current.items).toEqual([1]));
    await act(async () => list.current.loadMore());

    await waitFor(() => expect(list.current.items).toEqual([1, 2]));
  });
});

describe('a form', () => {
  const valid = {
    from: '2030-01-01',
    until: '2030-01-31',
    weekdays: [5],
    times: ['19:00'],
    capacitySeats: '４',
    tableType: 'bar',
  };
  const mountForm = (changes) =>
    mount(() =>
      useForm(recurringSlotsInput, {
        defaultValues: { ...valid, ...changes },
        request: (data) => ({ url: '/slots', data }),
      }),
    );

  test.each([
    ['capacitySeats', '', 'Fill this in.'],
    ['capacitySeats', 'four', 'Enter a number.'],
    ['capacitySeats', '1.5', 'Enter a whole number.'],
    ['capacitySeats', '1,001', 'Enter 1000 or less.'],
    ['weekdays', [], 'Choose at least 1.'],
    ['times', ['19:00', '25:00'], "This isn't valid. Check it and try again."],
    ['until', '2029-12-31', 'The last day is before the first.'],
  ])('explains %s of %j beside the field until it is mended', async (name, value, message) => {
    const form = mountForm({ [name]: value });
    await act(async () => form.current.submit());
    expect(form.current.field(name)).toMatchObject({ value, error: message });
    expect(api.history.post).toEqual([]);

    await act(async () => form.current.set(name, valid[name]));
    expect(form.current.field(name).error).toBeUndefined();
  });

  test("sends clean values, and puts the server's objection beside its field", async () => {
    api.onPost().reply(400, { code: 'invalid_input', fields: { until: 'No' } });
    const form = mountForm();
    await act(async () => form.current.submit());

    await waitFor(() => expect(form.current.field('until').error).toMatch(/isn't valid/));
    expect(form.current.errorText).toBeUndefined();
    expect(JSON.parse(api.history.post[0].data).capacitySeats).toBe(4);
  });
});
