import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  photos: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginTop: -space.lg },
  widePhotos: { flexGrow: 0, flexShrink: 0, borderRadius: radii.card },
  clipped: { overflow: 'hidden' },
  photoStrip: { gap: 2 },
  photo: { height: 200 },
  widePhoto: { height: 300 },
  tag: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radii.input,
    backgroundColor: colors.card,
  },
});
