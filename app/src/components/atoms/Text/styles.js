import { Platform, StyleSheet } from 'react-native';
import { colors, fonts } from '../../../theme';

const bold = { fontFamily: fonts.bold };

export const styles = StyleSheet.create({
  base: {
    fontFamily: fonts.regular,
    color: colors.body,
    flexShrink: 1,
    // Korean reads better broken between words than between syllables.
    ...Platform.select({ web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } }),
  },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 17, color: colors.secondary },
  strong: { ...bold, fontSize: 15, lineHeight: 21 },
  title: { ...bold, fontSize: 15, lineHeight: 21, color: colors.title },
  heading: { ...bold, fontSize: 18, lineHeight: 24, color: colors.title },
  figure: { ...bold, fontSize: 36, lineHeight: 44, color: colors.title },
  label: {
    ...bold,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
    color: colors.title,
  },
  bold,
  center: { textAlign: 'center' },
});
