import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, ScreenBanner, tabIcon, useTabBarOptions } from '../components';
import { useOnline } from '../hooks';
import { goLive } from '../services/live';
import { shareLanguage } from '../services/profile';
import { navigationTheme } from '../theme';
import { CrashGuard } from './CrashGuard';
import { OfflineBanner } from './OfflineBanner';
import { Page } from './Page';
import { PushHost } from './PushHost';
import { routesFor } from './routes';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const documentTitle = {
  formatter: (options) => [options?.title, 'Binjari'].filter(Boolean).join(' · '),
};

function CrashedPage({ title, onRetry }) {
  const { t } = useTranslation();
  return (
    <Page title={title}>
      <ErrorState text={t('errors.internal')} onRetry={onRetry} />
    </Page>
  );
}

// A link can point an open screen at another booking or restaurant, which must not inherit its state.
const guardedScreen = ({ route, options, children }) => (
  <CrashGuard
    key={route.params?.id}
    fallback={(retry) => <CrashedPage title={options.title} onRetry={retry} />}
  >
    {children}
  </CrashGuard>
);

function Tabs({ tabs }) {
  const { t } = useTranslation();
  return (
    <Tab.Navigator screenOptions={useTabBarOptions()} screenLayout={guardedScreen}>
      {tabs.map(({ name, component, titleKey, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ title: t(titleKey), tabBarIcon: tabIcon(icon) }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function SignedIn({ token, user }) {
  const { t, i18n } = useTranslation();
  const online = useOnline();
  const { tabs, screens, linking } = useMemo(() => routesFor(user.role), [user.role]);

  useEffect(() => goLive(token, user.id), [token, user.id]);
  useEffect(() => {
    if (online) shareLanguage(i18n.language);
  }, [online, i18n.language]);

  return (
    <NavigationContainer theme={navigationTheme} linking={linking} documentTitle={documentTitle}>
      <ScreenBanner value={<OfflineBanner />}>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guardedScreen}>
          <Stack.Screen name="Tabs">{() => <Tabs tabs={tabs} />}</Stack.Screen>
          {screens.map(({ name, component, titleKey }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: t(titleKey) }}
            />
          ))}
        </Stack.Navigator>
      </ScreenBanner>
      <PushHost />
    </NavigationContainer>
  );
}
