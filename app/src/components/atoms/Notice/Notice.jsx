import { colors, space, tones } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Row, Stack } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './styles';

const ICONS = { success: 'checkmark-circle', warning: 'alert-circle', danger: 'alert-circle' };

/** `flush` runs from edge to edge, under a header. */
export function Notice({ tone = 'info', icon, title, text, flush, style, children }) {
  const color = tone === 'info' ? colors.teal : tones[tone].text;
  return (
    <Stack
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      gap={space.sm}
      style={[styles.notice, flush && styles.flush, { backgroundColor: tones[tone].fill }, style]}
    >
      <Row style={styles.message}>
        <Icon
          name={icon ?? ICONS[tone] ?? 'information-circle'}
          color={color}
          style={styles.icon}
        />
        <Stack gap={2} style={styles.words}>
          {title ? (
            <Text bold color={color}>
              {title}
            </Text>
          ) : null}
          <Text bold={flush} color={color}>
            {text}
          </Text>
        </Stack>
      </Row>
      {children}
    </Stack>
  );
}
