import { StyleSheet } from 'react-native';
import { cardSurface, space } from '../../../theme';

export const styles = StyleSheet.create({
  card: cardSurface,
  row: { flexDirection: 'row', flexGrow: 1, minHeight: 92 },
  rowPicture: { width: 96 },
  tilePicture: { height: 104 },
  words: { gap: 2, padding: space.md },
  rowWords: { flex: 1, justifyContent: 'center' },
});
