import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';

// Clear of the close button, and as far from the other edge so that the handle is centred.
const INSET = 60;

export const styles = StyleSheet.create({
  root: { width: '100%', flexShrink: 1, alignItems: 'center', pointerEvents: 'box-none' },
  grip: {
    position: 'absolute',
    top: 0,
    left: INSET,
    right: INSET,
    height: 56,
    alignItems: 'center',
    paddingTop: space.sm,
  },
  handle: { width: 40, height: 4, borderRadius: 2, backgroundColor: colors.muted },
});
