import { StyleSheet } from 'react-native';
import { cardSurface, space } from '../../../theme';

export const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  between: { justifyContent: 'space-between' },
  columns: { flexDirection: 'row', flexWrap: 'wrap' },
  half: { width: '50%' },
  card: { ...cardSurface, padding: space.lg, gap: space.md },
});
