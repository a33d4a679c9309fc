import { View } from 'react-native';
import { colors, useTextWidth } from '../../../theme';
import { Icon } from '../../atoms/Icon/Icon';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { styles } from './styles';

/** `children` sit at the end of the row: a switch, a pill or a button. */
export function ListRow({ icon, label, detail, value, price, color, onPress, children, ...props }) {
  const Frame = onPress ? Touchable : View;
  const flexBasis = useTextWidth(80);
  return (
    <Frame style={styles.row} onPress={onPress} {...props}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color={color ?? colors.link} />
        </View>
      )}
      <View style={styles.middle}>
        <View style={[styles.words, { flexBasis }]}>
          <Text color={color}>{label}</Text>
          {detail ? <Text variant="caption">{detail}</Text> : null}
        </View>
        {value !== undefined && (
          <Text bold color={price ? colors.link : undefined} style={styles.value}>
            {value}
          </Text>
        )}
        {children}
      </View>
      {onPress && <Icon name="chevron-forward" />}
    </Frame>
  );
}
