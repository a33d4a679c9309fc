import { StyleSheet } from 'react-native';
import { centered, colors, radii, sizes, space, tones } from '../../../theme';

const outlined = (borderColor) => ({ borderWidth: 1, borderColor, backgroundColor: colors.card });

export const styles = StyleSheet.create({
  button: {
    ...centered,
    flexDirection: 'row',
    gap: space.sm,
    minHeight: sizes.control,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.button,
    outlineOffset: 2,
  },
  primary: { backgroundColor: colors.primary },
  fill: { ...StyleSheet.absoluteFill, borderRadius: radii.button },
  compactFill: { borderRadius: radii.pill },
  front: { position: 'relative' },
  outline: outlined(colors.primary),
  danger: outlined(tones.danger.text),
  link: { paddingHorizontal: space.xs },
  compact: { minHeight: sizes.target, paddingHorizontal: space.lg, borderRadius: radii.pill },
  disabled: { backgroundColor: colors.divider, borderColor: colors.muted },
});
