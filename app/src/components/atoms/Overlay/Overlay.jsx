import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { ToastStage } from '../Toasts/Toasts';
import { Layer } from './Layer';
import { styles } from './styles';
import { OverlayHold } from './useSteady';
import { useTopmost } from './useTopmost';

/** Like `useIsFocused`, but also true outside any screen, where the push dialog lives. */
function useOwnerInFront() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function OpenOverlay({ label, onClose, style, children }) {
  const topmost = useTopmost();
  const close = () => onClose();
  return (
    <Layer label={label} covered={!topmost} onClose={close}>
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View style={[styles.stage, style]}>{children}</View>
      </KeyboardAvoidingView>
      {topmost && <ToastStage />}
    </Layer>
  );
}

/** Draws over everything, for as long as the screen that owns it is in front. */
export function Overlay(overlay) {
  const hold = useContext(OverlayHold);
  useEffect(() => hold?.(), [hold]);
  return useOwnerInFront() ? <OpenOverlay {...overlay} /> : null;
}
