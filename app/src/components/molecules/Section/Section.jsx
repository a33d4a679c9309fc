import { space } from '../../../theme';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Text } from '../../atoms/Text/Text';

export function Section({ title, action, children }) {
  return (
    <Stack gap={space.sm}>
      <Row between>
        <Text role="heading" aria-level={2} variant="label">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}
