import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** The system's map view, or null where expo-maps would crash or draw nothing. */
export function nativeMapView() {
  // Expo Go lacks the module, and importing the package there throws.
  if (!requireOptionalNativeModule('ExpoMaps')) return null;
  if (Platform.OS === 'ios') {
    // The map draws from iOS 17, but reports a tap on a marker only from 18.
    return parseInt(Platform.Version, 10) >= 18 ? require('expo-maps').AppleMaps.View : null;
  }
  // A running app cannot read its own Google key, so the build's settings say whether it has one.
  return Constants.expoConfig?.extra?.hasGoogleMapsKey
    ? require('expo-maps').GoogleMaps.View
    : null;
}
