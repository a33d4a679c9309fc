import { StyleSheet } from 'react-native';
import { radii, space } from '../../../theme';

export const styles = StyleSheet.create({
  pill: { paddingHorizontal: 10, paddingVertical: space.xs, borderRadius: radii.pill },
});
