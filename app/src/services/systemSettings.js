import { Linking } from 'react-native';

/** Where a permission is changed once it has been answered, and which ones it covers. */
export const systemSettings = {
  covers: () => true,
  open: () => Linking.openSettings(),
};
