import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { i18n } from './i18n';

const CHANNEL = 'plans';
const ASKED_KEY = 'binjari.notificationsAsked';

// Android needs a channel before it asks or shows anything. On iOS this does nothing.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(CHANNEL, {
    name: i18n.t('push.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });

const linkOf = (response) => response?.notification.request.content.data?.link;

/** Local notifications only: asking this module for a push token would call a hosted service. */
export const systemNotifications = {
  async permission() {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    if (status === 'granted') return 'granted';
    // Android says "denied" before it has ever asked, and would let us ask twice.
    return canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY)) ? 'undetermined' : 'denied';
  },

  async requestPermission() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED_KEY, 'yes');
  },

  /** Resolves to whether it was shown. */
  async show({ id, title, body, link }) {
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: String(id),
      content: { title, body, sound: true, data: { link } },
      trigger: { channelId: CHANNEL },
    });
    return true;
  },

  /** The link of the notification that was last tapped, once: this is how a cold start learns it. */
  takeTappedLink() {
    const link = linkOf(Notifications.getLastNotificationResponse());
    Notifications.clearLastNotificationResponse();
    return link;
  },

  onTap(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      Notifications.clearLastNotificationResponse();
      if (linkOf(response)) listener(linkOf(response));
    });
    return () => subscription.remove();
  },

  async clear() {
    Notifications.clearLastNotificationResponse();
    await Notifications.dismissAllNotificationsAsync();
  },
};
