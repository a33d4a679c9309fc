import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { App } from '../src/App';
import { tokenStore } from '../src/services/tokenStore';
import { FakeWebSocket } from './fakes/WebSocket';
import { api, diner } from './render';

export const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

export const callsTo = (url) => api.history.filter((call) => call.url === url);

/** Answers what every start of the app asks. Handlers that a test added before come first. */
export function answerBasics(user = diner) {
  api.onGet(/^\/health$/).reply(200, { status: 'ok', demo: false });
  api.onGet(/^\/me$/).reply(200, user);
  api
    .onGet(/^\/me\/plans$/)
    .reply(200, { bookings: [], alerts: [], waitlistEntries: [], purchases: [] });
  api.onGet(/^\/(restaurants|collections|deals)$/).reply(200, { items: [], nextCursor: null });
  api.onAny(/^\/(me\/push-tokens|auth\/sessions\/current)/).reply(204);
}

/** Starts the whole app, signed in, and returns its connected socket. */
export async function launchSignedIn(user = diner) {
  answerBasics(user);
  await tokenStore.write(`token-of-${user.id}`);
  const before = FakeWebSocket.last;
  render(<App />);
  await waitFor(() => expect(FakeWebSocket.last).not.toBe(before));
  await act(async () => FakeWebSocket.last.accept());
  return FakeWebSocket.last;
}
