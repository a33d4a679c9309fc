import * as Location from 'expo-location';
import { MINUTE } from '#rules/koreaTime.js';

export const locationStatus = async () => (await Location.getForegroundPermissionsAsync()).status;

export const askForLocation = async () =>
  (await Location.requestForegroundPermissionsAsync()).status;

export async function readPosition() {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: 2 * MINUTE })) ??
    (await Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    }));
  return { lat: coords.latitude, lng: coords.longitude };
}
