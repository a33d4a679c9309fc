import { Text as NativeText } from 'react-native';
import { LARGEST_TEXT } from '../../../theme';
import { styles } from './styles';

/** `variant` is body, caption, strong, title, heading, figure or label. */
export function Text({ variant = 'body', color, bold, center, style, ...props }) {
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={LARGEST_TEXT}
      style={[
        styles.base,
        styles[variant],
        bold && styles.bold,
        center && styles.center,
        color && { color },
        style,
      ]}
      {...props}
    />
  );
}
