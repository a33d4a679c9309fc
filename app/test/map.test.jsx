import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { RestaurantMap } from '../src/screens/diner/shared/RestaurantMap';
import { useConnection } from '../src/stores/connection';
import { renderScreen } from './render';

const mockPhone = { hasModule: true, hasKey: true };

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) => (name === 'ExpoMaps' && mockPhone.hasModule ? {} : null),
}));
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: {
    get expoConfig() {
      return { extra: { hasGoogleMapsKey: mockPhone?.hasKey } };
    },
  },
}));
jest.mock('expo-maps', () => ({
  AppleMaps: { View: 'AppleMap' },
  GoogleMaps: { View: 'GoogleMap' },
}));

const places = [
  { id: 'a', name: 'Sushi Haneul', lat: 37.54, lng: 127.05 },
  { id: 'b', name: 'Osteria Namu', lat: 37.52, lng: 127.01 },
];
const onIos = Platform.OS === 'ios';

function drawMap({ hasModule = true, hasKey = true, version = '18.1', shown = places } = {}) {
  Object.assign(mockPhone, { hasModule, hasKey });
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  const onSelect = jest.fn();
  renderScreen(<RestaurantMap places={shown} height={300} onSelect={onSelect} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', { nativeEvent: { layout: { width: 360 } } });
  return { onSelect, systemMap: screen.UNSAFE_queryByType(onIos ? 'AppleMap' : 'GoogleMap') };
}

afterEach(() => jest.restoreAllMocks());

test("a build that can run the system's map shows it, with a marker for each place", () => {
  const { systemMap, onSelect } = drawMap();
  const { markers, cameraPosition } = systemMap.props;
  expect(markers[0]).toEqual({
    id: 'a',
    title: 'Sushi Haneul',
    coordinates: { latitude: 37.54, longitude: 127.05 },
  });
  expect(cameraPosition.coordinates.latitude).toBeCloseTo(37.53);
  expect(Math.round(cameraPosition.zoom)).toBe(13);
  fireEvent(systemMap, 'markerClick', markers[1]);
  expect(onSelect).toHaveBeenCalledWith(places[1]);
});

test.each([
  ['in Expo Go', { hasModule: false }],
  onIos ? ['before iOS 18', { version: '17.7' }] : ['with no Google key', { hasKey: false }],
])('%s the pins are plotted instead', (_where, phone) => {
  const { systemMap, onSelect } = drawMap(phone);
  expect(systemMap).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Osteria Namu' }));
  expect(onSelect).toHaveBeenCalledWith(places[1]);
});

test('offline, where streets cannot load, the pins are plotted', () => {
  useConnection.setState({ online: false });
  expect(drawMap().systemMap).toBeNull();
  expect(screen.getByText('Sushi Haneul')).toBeOnTheScreen();
});

test('restaurants at the very same point can each be opened', () => {
  const shown = [places[0], { ...places[0], id: 'c', name: 'Upstairs' }];
  const { onSelect } = drawMap({ hasModule: false, shown });
  fireEvent.press(screen.getByRole('button', { name: 'Sushi Haneul and 1 more, zoom in' }));
  fireEvent.press(screen.getByRole('button', { name: 'Upstairs' }));
  expect(onSelect).toHaveBeenCalledWith(shown[1]);
});
