import { configure } from '@testing-library/react-native';
import { Platform, VirtualizedList } from 'react-native';

configure({ asyncUtilTimeout: 10_000 });

// Nothing is laid out here, so animations and a list's batches would only be timers outside `act`.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });
VirtualizedList.prototype._scheduleCellsToRenderUpdate = () => {};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-contacts', () => require('./fakes/contacts'));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
  getRandomValues: (array) => require('node:crypto').randomFillSync(array),
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning' },
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-linking', () => ({ createURL: (path) => `binjari://${path}` }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-media-library', () => require('./fakes/mediaLibrary'));
jest.mock('expo-notifications', () => require('./fakes/notifications'));
jest.mock('expo-secure-store', () => require('./fakes/secureStore'));

// Jest has no `require.context`, so the same files are found on disk.
jest.mock('../src/locales', () => {
  const folder = require('node:path').join(__dirname, '../src/locales');
  const files = require('node:fs')
    .readdirSync(folder)
    .filter((file) => /^(?!index)\w+\.js$/.test(file));
  const load = (file) => require(`${folder}/${file}`);
  return { areaFiles: Object.assign(load, { keys: () => files.map((file) => `./${file}`) }) };
});
