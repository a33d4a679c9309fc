import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../../theme';

const styles = StyleSheet.create({
  // It runs to the page's edges, and leaves room for the cards' shadows.
  strip: { marginHorizontal: -space.lg, marginVertical: -space.xs },
  cards: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

/** Cards that scroll sideways. */
export const Strip = ({ label, children }) => (
  <ScrollView
    horizontal
    role="group"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    style={styles.strip}
    contentContainerStyle={styles.cards}
  >
    {children}
  </ScrollView>
);
