import { StyleSheet } from 'react-native';
import { centered, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  state: { ...centered, flexGrow: 1, gap: space.md, padding: space.xl },
  text: { maxWidth: sizes.dialog },
});
