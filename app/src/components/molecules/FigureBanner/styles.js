import { StyleSheet } from 'react-native';
import { circle, colors, radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  words: { flex: 1, gap: 2 },
  badge: { ...circle(60), backgroundColor: colors.frost },
});
