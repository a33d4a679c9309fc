import { StyleSheet } from 'react-native';
import { contentWidth, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  bar: { ...contentWidth, minHeight: 64, paddingHorizontal: space.md, paddingVertical: space.sm },
  side: { minWidth: sizes.target },
  titles: { flex: 1 },
  tabTitle: { textTransform: 'uppercase' },
});
