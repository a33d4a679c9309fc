import { StyleSheet } from 'react-native';
import { sizes } from '../../../theme';

export const styles = StyleSheet.create({
  // The focus ring is drawn inside, where no card or scroller clips it.
  target: { minHeight: sizes.target, minWidth: sizes.target, outlineOffset: -2 },
  pressed: { opacity: 0.65 },
});
