import { Pressable } from 'react-native';
import { styles } from './styles';

/** Everything that can be tapped: it has a role, a thumb-sized target, and shows the press. */
export function Touchable({ role = 'button', label, style, onPress, ...props }) {
  // A browser presses only buttons with the space bar, though radios and checkboxes expect it too.
  const pressOnSpace = (event) => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={onPress}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}
