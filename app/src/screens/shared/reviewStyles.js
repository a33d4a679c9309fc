import { StyleSheet } from 'react-native';
import { radii, space } from '../../theme';

export const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: space.sm, paddingTop: space.md },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexShrink: 1 },
  thumbnail: { width: 92, height: 92, borderRadius: radii.input },
  more: { alignSelf: 'flex-start', paddingHorizontal: 0 },
  actions: { marginTop: 'auto', justifyContent: 'flex-end' },
});
