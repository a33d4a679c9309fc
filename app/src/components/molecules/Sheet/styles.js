import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'flex-end' },
  wideStage: { justifyContent: 'center', paddingBottom: space.xl },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  floating: { maxWidth: sizes.sheet, borderRadius: radii.dialog },
  head: { alignItems: 'flex-start', padding: space.sm, paddingLeft: space.lg },
  titles: { flex: 1, paddingTop: 10 },
  body: { padding: space.lg, paddingTop: space.sm, gap: space.lg },
  actions: { paddingHorizontal: space.lg, paddingBottom: space.lg, alignItems: 'stretch' },
});
