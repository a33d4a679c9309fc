import { ActivityIndicator } from 'react-native';
import { colors, gradients, tones, useTextWidth } from '../../../theme';
import { Gradient } from '../Gradient/Gradient';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

const INK = {
  primary: colors.onPrimary,
  outline: colors.primary,
  danger: tones.danger.text,
  link: colors.link,
};

const isRepeatClick = (event) => event?.nativeEvent?.detail > 1;

/**
 * A busy button keeps its label and its focus, and ignores further presses. A `deliberate` one
 * ignores the second half of a double click, which was aimed at the screen before it.
 */
export function Button({
  label,
  icon,
  variant = 'primary',
  busy = false,
  disabled = false,
  compact,
  grow,
  deliberate,
  onPress,
  style,
  ...props
}) {
  const flexBasis = useTextWidth(100);
  const color = disabled ? colors.secondary : INK[variant];
  return (
    <Touchable
      label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={(event) => !busy && !(deliberate && isRepeatClick(event)) && onPress()}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        grow && { flexGrow: 1, flexBasis },
        disabled && variant !== 'link' && styles.disabled,
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && !disabled && (
        <Gradient colors={gradients.primary} style={[styles.fill, compact && styles.compactFill]} />
      )}
      {busy && <ActivityIndicator aria-hidden size="small" color={color} />}
      {!busy && icon && <Icon name={icon} color={color} style={styles.front} />}
      <Text variant={compact ? 'body' : 'strong'} bold center color={color} style={styles.front}>
        {label}
      </Text>
    </Touchable>
  );
}
