import { space, tones } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Row, Stack } from '../Layout/Layout';
import { Text } from '../Text/Text';

/** A control with its label above, and its error or else its hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <Stack gap={6} style={style}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Row role="alert" accessible gap={space.xs}>
          <Icon name="alert-circle" size={16} color={tones.danger.text} />
          <Text color={tones.danger.text}>{error}</Text>
        </Row>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Stack>
  );
}
