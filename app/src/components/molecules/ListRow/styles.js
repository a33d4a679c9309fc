import { StyleSheet } from 'react-native';
import { centered, colors, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: sizes.target,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  icon: { ...centered, width: 32, height: 32, borderRadius: 8, backgroundColor: colors.tint },
  words: { flex: 1 },
  value: { maxWidth: '60%', textAlign: 'right' },
});
