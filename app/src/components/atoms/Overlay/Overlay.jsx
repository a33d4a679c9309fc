import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useSyncExternalStore } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { Layer } from './Layer';
import { styles } from './styles';
import { OverlayHold } from './useSteady';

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

/** Draws over everything, for as long as the screen that owns it is in front. */
export function Overlay({ label, onClose, style, children }) {
  const hold = useContext(OverlayHold);
  useEffect(() => hold?.(), [hold]);
  if (!useOwnerInFront()) return null;
  return (
    <Layer label={label} onClose={onClose}>
      <View
        aria-hidden
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onClose()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <View style={[styles.stage, style]}>{children}</View>
      </KeyboardAvoidingView>
    </Layer>
  );
}
