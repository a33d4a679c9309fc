import { AppState } from 'react-native';

/** False in the background and in a hidden browser tab. */
export const inForeground = () => AppState.currentState !== 'background';

/** Skips iOS's brief `inactive` state, in which the app is still on screen. */
export function onForegroundChange(listener) {
  let last = inForeground();
  const subscription = AppState.addEventListener('change', () => {
    if (last === inForeground()) return;
    last = !last;
    listener(last);
  });
  return () => subscription.remove();
}
