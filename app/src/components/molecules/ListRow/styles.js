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
  // What ends the row drops below the words when large text leaves them no room.
  middle: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  value: { textAlign: 'right' },
});
