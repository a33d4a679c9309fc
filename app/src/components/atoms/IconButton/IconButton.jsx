import { colors } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

/** `frosted` is the round translucent button of the header. */
export function IconButton({ icon, frosted, color = colors.link, style, ...props }) {
  const ink = frosted ? colors.ink : color;
  // The usual grey cannot be seen on the header's gradient.
  const faded = frosted ? colors.inputBorder : colors.muted;
  return (
    <Touchable style={[styles.button, frosted && styles.frosted, style]} {...props}>
      <Icon name={icon} size={22} color={props.disabled ? faded : ink} />
    </Touchable>
  );
}
