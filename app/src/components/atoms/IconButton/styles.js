import { StyleSheet } from 'react-native';
import { circle, colors, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  button: circle(sizes.target),
  frosted: { backgroundColor: colors.frost, borderWidth: 1, borderColor: colors.card },
});
