import { StyleSheet } from 'react-native';
import { cardSurface, colors, radii, space, tones } from '../../../theme';

const pill = { paddingHorizontal: space.md, paddingVertical: 6, borderRadius: radii.pill };

export const styles = StyleSheet.create({
  box: { marginTop: space.sm },
  chips: { gap: space.sm },
  chipTarget: { justifyContent: 'center', paddingVertical: 6 },
  chip: { ...pill, backgroundColor: colors.tint },
  chosenChip: { backgroundColor: colors.primary },
  map: cardSurface,
  result: { flexGrow: 1 },
  noMatches: { alignItems: 'center' },
  words: { justifyContent: 'center' },
  word: { ...pill, overflow: 'hidden', backgroundColor: colors.card },
  unmatched: {
    color: tones.warning.text,
    backgroundColor: tones.warning.fill,
    textDecorationLine: 'underline',
  },
});
