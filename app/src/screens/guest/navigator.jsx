import { NavigationContainer } from '@react-navigation/native';
import { navigationTheme } from '../../theme';
import { ConnectingScreen } from './Connecting';
import { NicknameScreen } from './Nickname';
import { SignInScreen } from './SignIn';

const STEPS = { SignIn: SignInScreen, Connecting: ConnectingScreen, Nickname: NicknameScreen };

/** The account decides the step. None has a link of its own, so the one that was opened is kept. */
export function GuestNavigator({ step }) {
  const Step = STEPS[step];
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Step />
    </NavigationContainer>
  );
}
