import { space, tones } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { styles } from './styles';

export function StatusPill({ tone = 'info', icon, label }) {
  const { text, fill } = tones[tone];
  return (
    <Row gap={space.xs} style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" bold color={text}>
        {label}
      </Text>
    </Row>
  );
}
