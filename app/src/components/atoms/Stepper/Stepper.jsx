import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { colors } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

function Step({ icon, disabled, ...props }) {
  return (
    <Touchable disabled={disabled} style={[styles.step, disabled && styles.spent]} {...props}>
      <Icon name={icon} size={20} color={disabled ? colors.secondary : colors.onPrimary} />
    </Touchable>
  );
}

export function Stepper({ label, value, min = 1, max = Infinity, onChange }) {
  const { t } = useTranslation();
  return (
    <Row between role="group" aria-label={label}>
      <Text variant="label">{label}</Text>
      <View style={styles.joined}>
        <Step
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <Text variant="heading" center color={colors.body} aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <Step
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Row>
  );
}
