import { StyleSheet } from 'react-native';
import { centered, colors, radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  head: { marginTop: -space.sm, marginRight: -space.sm },
  month: { flex: 1 },
  day: {
    ...centered,
    flex: 1,
    paddingVertical: space.xs,
    borderWidth: 2,
    borderColor: colors.divider,
    borderRadius: radii.input,
    backgroundColor: colors.card,
    outlineOffset: 1,
  },
  chosen: { borderColor: colors.link, backgroundColor: colors.tint },
  outside: { opacity: 0.4 },
});
