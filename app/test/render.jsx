import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';
import { Toasts } from '../src/components';
import { queryClient } from '../src/services/cache';
import { http } from '../src/services/http';
import { i18n } from '../src/services/i18n';
import { rememberUser } from '../src/services/session';
import { tokenStore } from '../src/services/tokenStore';
import { useConnection } from '../src/stores/connection';
import { usePush } from '../src/stores/push';
import { useSession } from '../src/stores/session';
import { setAppState } from './fakes/appState';
import { system } from './fakes/notifications';
import { FakeWebSocket } from './fakes/WebSocket';

/** The server, as far as the app's calls can tell. */
export const api = new MockAdapter(http);

export const diner = {
  id: 'user-1',
  role: 'diner',
  nickname: 'Mina',
  restaurantId: null,
  contact: '+821020000000',
  language: 'en',
};

// The hour for which unused reads are kept would otherwise hold Jest open.
const defaults = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaults, queries: { ...defaults.queries, gcTime: Infinity } });

// By default reads tell their screens on a timer, which may fire after the `act` that caused it.
notifyManager.setScheduler(queueMicrotask);

globalThis.WebSocket = FakeWebSocket;

beforeEach(async () => {
  api.reset();
  queryClient.clear();
  system.reset();
  setAppState('active');
  FakeWebSocket.all = [];
  for (const store of [useConnection, usePush, useSession]) store.setState(store.getInitialState());
  await Promise.all([AsyncStorage.clear(), tokenStore.clear(), i18n.changeLanguage('en')]);
});

export const Providers = ({ children }) => (
  <QueryClientProvider client={queryClient}>
    <NavigationContainer>{children}</NavigationContainer>
    <Toasts />
  </QueryClientProvider>
);

const Stack = createNativeStackNavigator();

/** Draws one screen for a signed-in `user`, with `params` as its route's. */
export function renderScreen(ui, { params, user = diner } = {}) {
  useSession.setState({ token: 'token-1' });
  rememberUser(user);
  return render(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tested" initialParams={params}>
        {() => ui}
      </Stack.Screen>
    </Stack.Navigator>,
    { wrapper: Providers },
  );
}

/** Presses an element, and waits for the promises that the press starts. */
export const pressAndSettle = (element) => act(async () => fireEvent.press(element));
