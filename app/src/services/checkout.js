import { dismissBrowser, openBrowserAsync } from 'expo-web-browser';
import Toast from 'react-native-toast-message';
import { i18n } from './i18n';

/** A browser may block the window without saying so, so screens keep a button that calls this. */
export async function openCheckout({ checkoutUrl }) {
  try {
    await openBrowserAsync(checkoutUrl, { dismissButtonStyle: 'close' });
  } catch {
    Toast.show({ type: 'error', text1: i18n.t('tickets.checkoutFailed') });
  }
}

/** Only iOS can, and it refuses when the diner has closed the page already. */
export const closeCheckout = () => dismissBrowser()?.catch(() => {});
