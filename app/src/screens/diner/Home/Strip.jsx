import { ScrollView, StyleSheet } from 'react-native';
import { space, useWide } from '../../../theme';

const styles = StyleSheet.create({
  // It runs to the page's edges, and leaves room for the cards' shadows.
  strip: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

/** Cards that scroll sideways. A wide window may have only a mouse, which needs the bar. */
export const Strip = ({ label, children }) => (
  <ScrollView
    horizontal
    role="group"
    aria-label={label}
    showsHorizontalScrollIndicator={useWide()}
    style={styles.strip}
    contentContainerStyle={styles.cards}
  >
    {children}
  </ScrollView>
);
