// Stands in for expo-notifications. `system` is the phone's side, which tests set and read.
const tapListeners = new Set();
const fresh = () => ({ status: 'granted', answer: 'granted', prompts: 0, tray: [], tapped: null });

export const system = {
  ...fresh(),
  reset: () => Object.assign(system, fresh()),
  tap(request) {
    system.tapped = { notification: { request } };
    tapListeners.forEach((listener) => listener(system.tapped));
  },
};

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = async () => null;
export const getPermissionsAsync = async () => ({
  status: system.status,
  canAskAgain: system.status !== 'denied',
});
export async function requestPermissionsAsync() {
  system.prompts += 1;
  system.status = system.answer;
}
export const scheduleNotificationAsync = async (request) => system.tray.push(request);
export const dismissAllNotificationsAsync = async () => void (system.tray = []);
export const getLastNotificationResponse = () => system.tapped;
export const clearLastNotificationResponse = () => void (system.tapped = null);
export function addNotificationResponseReceivedListener(listener) {
  tapListeners.add(listener);
  return { remove: () => tapListeners.delete(listener) };
}
