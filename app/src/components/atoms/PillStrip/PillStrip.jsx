import { ScrollView, View } from 'react-native';
import { colors } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './styles';

const toggled = (list, item) =>
  list.includes(item) ? list.filter((other) => other !== item) : [...list, item];

/** One choice, or with `multiple` a list of them. It scrolls sideways unless told to `wrap`. */
export function PillStrip({ label, options, value, onChange, multiple, wrap }) {
  const pills = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.strip, wrap && styles.wrap]}
    >
      {options.map((option) => {
        const chosen = multiple ? value.includes(option.value) : value === option.value;
        return (
          <Touchable
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(multiple ? toggled(value, option.value) : option.value)}
            style={[styles.target, !wrap && styles.stretch]}
          >
            <View style={[styles.pill, !wrap && styles.snug, chosen && styles.chosen]}>
              {multiple && chosen && <Icon name="checkmark" size={14} color={colors.onPrimary} />}
              <Text bold={chosen} color={chosen ? colors.onPrimary : colors.secondary}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );

  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {pills}
    </ScrollView>
  );
}
