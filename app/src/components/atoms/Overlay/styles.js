import { Platform, StyleSheet } from 'react-native';
import { colors } from '../../../theme';

export const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFill,
    backgroundColor: colors.scrim,
    // Without a layer of its own, Chromium paints it twice around a toast that slides over it.
    ...Platform.select({ web: { willChange: 'opacity' } }),
  },
  stage: { flex: 1, pointerEvents: 'box-none' },
});
