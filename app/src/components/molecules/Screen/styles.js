import { StyleSheet } from 'react-native';
import { colors, contentWidth, sizes, space } from '../../../theme';

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { backgroundColor: colors.card },
  tools: { ...contentWidth, paddingHorizontal: space.lg, paddingVertical: space.xs },
  scroller: { flex: 1, outlineOffset: -2 },
  content: { ...contentWidth, flexGrow: 1, padding: space.lg, gap: space.lg },
  rows: { gap: space.md },
  pair: { marginHorizontal: -space.md / 2 },
  cell: { width: '50%', paddingHorizontal: space.md / 2 },
  actionBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.divider },
  actions: {
    ...contentWidth,
    alignItems: 'stretch',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  wideActions: { maxWidth: sizes.sheet },
});
