import { StyleSheet } from 'react-native';
import { colors, fonts, inputSurface, space, tones } from '../../../theme';

export const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    ...inputSurface,
    width: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    fontFamily: fonts.regular,
    // Below 16, Safari on a phone zooms the page when the field takes focus.
    fontSize: 16,
    color: colors.body,
  },
  afterIcon: { paddingLeft: 40 },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: tones.danger.text },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
});
