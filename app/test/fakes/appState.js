import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (_event, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

export function setAppState(state) {
  AppState.currentState = state;
  listeners.forEach((listener) => listener(state));
}
