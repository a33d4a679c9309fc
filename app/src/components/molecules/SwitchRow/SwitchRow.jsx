import { Switch, View } from 'react-native';
import { colors } from '../../../theme';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { ListRow } from '../ListRow/ListRow';

/** The whole row is the switch, since the platform's own is smaller than a thumb. */
export function SwitchRow({ icon, label, detail, value, disabled, onChange }) {
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow icon={icon} label={label} detail={detail}>
        <View aria-hidden inert style={{ pointerEvents: 'none' }}>
          <Switch
            value={value}
            disabled={disabled}
            trackColor={{ false: colors.inputBorder, true: colors.primary }}
            thumbColor={colors.card}
            activeThumbColor={colors.card}
          />
        </View>
      </ListRow>
    </Touchable>
  );
}
