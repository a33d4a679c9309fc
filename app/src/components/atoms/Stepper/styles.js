import { StyleSheet } from 'react-native';
import { centered, colors, radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  joined: {
    flexDirection: 'row',
    borderRadius: radii.input,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  step: { ...centered, backgroundColor: colors.link, outlineOffset: -5 },
  spent: { backgroundColor: colors.divider },
  value: { minWidth: 56, paddingHorizontal: space.sm, alignSelf: 'center' },
});
