import { StyleSheet } from 'react-native';
import { radii, sizes } from '../../../theme';

export const styles = StyleSheet.create({
  // Narrow enough to leave the header's buttons in reach.
  toast: {
    width: '68%',
    maxWidth: sizes.dialog,
    borderRadius: radii.input,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.2)',
  },
});
