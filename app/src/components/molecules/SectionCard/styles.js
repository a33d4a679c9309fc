import { StyleSheet } from 'react-native';
import { cardSurface, colors, space } from '../../../theme';

export const styles = StyleSheet.create({
  card: cardSurface,
  band: { paddingHorizontal: 14, paddingVertical: space.sm },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
});
