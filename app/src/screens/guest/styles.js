import { StyleSheet } from 'react-native';
import { radii, sizes, space } from '../../theme';

export const styles = StyleSheet.create({
  fill: { flex: 1, alignSelf: 'stretch' },
  scroll: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.lg },
  column: { width: '100%', maxWidth: sizes.dialog, alignSelf: 'center' },
  brand: { alignItems: 'center' },
  card: { padding: space.lg, gap: space.md, borderRadius: radii.dialog },
});
