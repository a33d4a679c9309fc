import { LinearGradient } from 'expo-linear-gradient';
import { gradients } from '../../../theme';

const START = { x: 0, y: 0 };
const END = { across: { x: 1, y: 0 }, down: { x: 0, y: 1 } };

export function Gradient({ colors = gradients.signature, direction = 'across', ...props }) {
  return <LinearGradient colors={colors} start={START} end={END[direction]} {...props} />;
}
