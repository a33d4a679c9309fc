import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';

export const styles = StyleSheet.create({
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  day: { width: '14.28%' },
  cell: { minHeight: sizes.target },
});
