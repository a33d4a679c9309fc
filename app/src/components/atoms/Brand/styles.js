import { StyleSheet } from 'react-native';
import { centered, colors, radii } from '../../../theme';

export const styles = StyleSheet.create({
  wash: { flex: 1 },
  logo: {
    ...centered,
    alignSelf: 'center',
    width: 84,
    height: 84,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
});
