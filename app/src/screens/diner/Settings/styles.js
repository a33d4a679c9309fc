import { StyleSheet } from 'react-native';
import { space } from '../../../theme';

export const styles = StyleSheet.create({
  languages: { paddingHorizontal: space.md, paddingVertical: space.sm },
  outcome: { flex: 1 },
});
