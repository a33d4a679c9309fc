import { StyleSheet } from 'react-native';
import { cardSurface, centered, colors, radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  row: { ...cardSurface, paddingRight: space.md },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
  count: {
    ...centered,
    flex: 1,
    padding: space.sm,
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
});
