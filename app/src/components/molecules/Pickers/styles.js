import { StyleSheet } from 'react-native';
import { colors, inputSurface, radii, space, tones } from '../../../theme';

export const styles = StyleSheet.create({
  // Side by side, the inputs stay level when only one of their labels wraps.
  grow: { flex: 1, alignSelf: 'flex-end' },
  input: {
    ...inputSurface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
  },
  invalid: { borderColor: tones.danger.text },
  dial: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.input,
    backgroundColor: colors.page,
  },
  number: { width: '16.66%' },
});
