import { useLayoutEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/**
 * iOS presents one modal at a time, yet a push must show over an open sheet. These layers go
 * straight onto the window, each above the last.
 */
export function Layer({ covered, onClose, children }) {
  // The keyboard has a window of its own, and would stay in front. Any later, and this could take
  // the focus from a field of the layer itself.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!covered}>
      <View style={StyleSheet.absoluteFill} onAccessibilityEscape={onClose}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}
