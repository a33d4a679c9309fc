import { StyleSheet } from 'react-native';
import { colors, contentWidth, space } from '../../../theme';

export const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ink },
  bar: { ...contentWidth, padding: space.md },
  photo: { flex: 1 },
  controls: { justifyContent: 'center' },
});
