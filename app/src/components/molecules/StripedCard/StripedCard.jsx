import { View } from 'react-native';
import { colors, tones } from '../../../theme';
import { Gradient } from '../../atoms/Gradient/Gradient';
import { Icon } from '../../atoms/Icon/Icon';
import { Row } from '../../atoms/Layout/Layout';
import { StatusPill } from '../../atoms/StatusPill/StatusPill';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

/** `children` are the card's buttons. They sit outside its own target, so none is nested. */
export function StripedCard({ title, status, tone, rows = [], onPress, children, ...props }) {
  const Summary = onPress ? Touchable : View;
  return (
    <View role="group" aria-label={title} style={styles.card} {...props}>
      <Gradient
        direction="down"
        colors={tones[tone ?? status?.tone ?? 'info'].stripe}
        style={styles.stripe}
      />
      <View style={styles.content}>
        <Summary onPress={onPress} style={styles.summary}>
          <Row between>
            <Text variant="title">{title}</Text>
            {status && <StatusPill {...status} />}
          </Row>
          {rows.filter(Boolean).map(({ icon, text }) => (
            <Row key={`${icon} ${text}`} gap={6}>
              <Icon name={icon} size={15} color={colors.teal} />
              <Text color={colors.secondary}>{text}</Text>
            </Row>
          ))}
        </Summary>
        {children ? (
          <Row wrap style={styles.actions}>
            {children}
          </Row>
        ) : null}
      </View>
    </View>
  );
}
