import { StyleSheet } from 'react-native';
import { centered, colors, inputSurface, radii, space } from '../../theme';

const tile = { width: 100, height: 100, borderRadius: radii.input, overflow: 'hidden' };

export const styles = StyleSheet.create({
  tile,
  add: { ...inputSurface, ...centered, ...tile, gap: space.xs, borderStyle: 'dashed' },
  veil: { ...centered, backgroundColor: colors.scrim },
  corner: { ...centered, position: 'absolute', width: 44, height: 44 },
  topRight: { top: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
  badge: { ...centered, width: 28, height: 28, borderRadius: 14, backgroundColor: colors.card },
});
