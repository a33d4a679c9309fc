import { StyleSheet } from 'react-native';
import { centered, colors, radii, space, tones } from '../../../theme';

export const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  scrolled: { flexGrow: 1 },
  strip: { flexDirection: 'row', flexGrow: 1, columnGap: 6 },
  wrap: { flexWrap: 'wrap', flexGrow: 0 },
  target: { justifyContent: 'center', borderRadius: radii.pill },
  stretch: { flexGrow: 1, maxWidth: 200 },
  pill: {
    ...centered,
    flexDirection: 'row',
    gap: space.xs,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radii.pill,
    backgroundColor: tones.neutral.fill,
  },
  snug: { paddingHorizontal: space.sm },
  chosen: { backgroundColor: colors.primary },
});
