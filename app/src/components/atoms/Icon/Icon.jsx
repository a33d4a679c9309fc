import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../../theme';

/** Decoration: the words beside an icon, or its control's label, carry the meaning. */
export function Icon({ size = 18, color = colors.secondary, ...props }) {
  return <Ionicons aria-hidden size={size} color={color} {...props} />;
}
