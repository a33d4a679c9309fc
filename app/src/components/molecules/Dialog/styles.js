import { StyleSheet } from 'react-native';
import { centered, colors, radii, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  stage: { ...centered, paddingHorizontal: space.lg },
  dialog: {
    width: '100%',
    maxWidth: sizes.dialog,
    flexShrink: 1,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  strip: { height: 6 },
  body: { padding: space.lg, paddingTop: space.xl, gap: space.md },
  intro: { alignItems: 'center' },
  actions: { marginTop: space.sm, alignItems: 'stretch' },
});
