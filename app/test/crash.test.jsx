import { fireEvent, screen } from '@testing-library/react-native';
import { launchSignedIn, press } from './app';

const mockScreen = { broken: true };

jest.mock('../src/screens/diner/Profile', () => ({
  ProfileScreen() {
    const { Text } = require('react-native');
    if (mockScreen.broken) throw new Error('Cannot be drawn');
    return <Text>Drawn at last</Text>;
  },
}));

test('a screen that fails to draw offers a retry, and leaves the tabs and the socket running', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const socket = await launchSignedIn();
  fireEvent.press((await screen.findAllByText('Profile'))[0]);

  await screen.findByText("Couldn't load this");
  expect(screen.getByText('My plans')).toBeOnTheScreen();
  expect(socket.closed).toBe(false);

  mockScreen.broken = false;
  await press('Try again');
  await screen.findByText('Drawn at last');
});
