import { StyleSheet } from 'react-native';
import { radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radii.input },
  flush: { paddingHorizontal: space.lg, paddingVertical: space.sm, borderRadius: 0 },
  message: { alignItems: 'flex-start' },
  icon: { marginTop: 1 },
  words: { flex: 1 },
});
