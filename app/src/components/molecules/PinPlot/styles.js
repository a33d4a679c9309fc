import { StyleSheet } from 'react-native';
import { centered, circle, colors, space } from '../../../theme';
import { PIN } from './plot';

const floating = { position: 'absolute' };
const line = { ...floating, backgroundColor: colors.card };

export const styles = StyleSheet.create({
  plot: { flex: 1, backgroundColor: colors.tint },
  meridian: { ...line, top: 0, bottom: 0, width: 1 },
  parallel: { ...line, left: 0, right: 0, height: 1 },
  pin: { width: PIN.width, minHeight: PIN.height, alignItems: 'center' },
  plotted: floating,
  count: { ...circle(28), backgroundColor: colors.primary },
  name: { maxWidth: PIN.width, paddingHorizontal: 2 },
  building: {
    ...centered,
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    paddingVertical: PIN.height,
  },
  scale: {
    ...floating,
    left: space.md,
    bottom: space.sm,
    height: 4,
    borderWidth: 1.5,
    borderTopWidth: 0,
    borderColor: colors.secondary,
  },
  scaleText: { ...floating, bottom: 4, width: PIN.width, maxWidth: PIN.width },
  north: { ...floating, top: space.sm, right: space.md },
  showAll: { ...floating, right: space.sm, bottom: 0 },
});
