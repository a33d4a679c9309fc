import { StyleSheet } from 'react-native';
import { cardSurface, space } from '../../../theme';

export const styles = StyleSheet.create({
  card: cardSurface,
  picture: { height: 160 },
  words: { padding: space.lg },
});
