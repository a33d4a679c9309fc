import { useEffect, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { space } from '../../../theme';
import { Notice } from '../Notice/Notice';
import { useAnyOverlay } from '../Overlay/useTopmost';
import { styles } from './styles';

const SHOWN_FOR = 4000;

const toastIn = (tone) =>
  function TonedToast({ text1, text2, isVisible }) {
    // A toast that has gone only slides out of sight, where screen readers would still find it.
    if (!isVisible) return null;
    return (
      <View style={styles.toast}>
        <Notice tone={tone} title={text2 && text1} text={text2 ?? text1} />
      </View>
    );
  };

const config = { success: toastIn('success'), error: toastIn('danger'), info: toastIn('info') };

// The toast on screen, with the time it ends. It outlives the stage that it appeared on.
let current = null;

const remember = (toast) => (current = { until: Date.now() + SHOWN_FOR, ...toast });
const forget = () => (current = null);

/**
 * An overlay is a window of its own, which hides any toast drawn outside it. So only the topmost
 * window has a stage, and each new stage carries on the toast that the last one was showing.
 */
export function ToastStage() {
  useLayoutEffect(() => {
    const left = current ? current.until - Date.now() : 0;
    if (left > 0) Toast.show({ ...current, visibilityTime: left });
  }, []);
  return (
    <Toast
      config={config}
      topOffset={useSafeAreaInsets().top + space.sm}
      visibilityTime={SHOWN_FOR}
      onShow={remember}
      onHide={forget}
    />
  );
}

export function Toasts() {
  useEffect(() => forget, []);
  return useAnyOverlay() ? null : <ToastStage />;
}
