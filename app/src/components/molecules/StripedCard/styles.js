import { StyleSheet } from 'react-native';
import { cardSurface, space } from '../../../theme';

export const styles = StyleSheet.create({
  card: { ...cardSurface, flexDirection: 'row', flexGrow: 1 },
  stripe: { width: 5 },
  content: { flex: 1 },
  summary: { flexGrow: 1, gap: 6, paddingHorizontal: 14, paddingVertical: space.md },
  actions: { justifyContent: 'flex-end', paddingHorizontal: 14, paddingBottom: space.md },
});
