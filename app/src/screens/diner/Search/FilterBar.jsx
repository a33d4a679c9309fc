import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { colors } from '../../../theme';
import { styles } from './styles';

function Chip({ text, icon, removable, ...touchable }) {
  const color = removable ? colors.onPrimary : colors.link;
  return (
    <Touchable style={styles.chipTarget} {...touchable}>
      <Row gap={6} style={[styles.chip, removable && styles.chosenChip]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text bold color={color}>
          {text}
        </Text>
        {removable && <Icon name="close" size={16} color={color} />}
      </Row>
    </Touchable>
  );
}

export function FilterBar({ chips, onOpen, onChange }) {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="options-outline"
        text={t('search.filters')}
        label={t('search.filters')}
        onPress={onOpen}
      />
      {chips.map(({ label, removal }) => (
        <Chip
          key={label}
          removable
          text={label}
          label={t('search.removeFilter', { filter: label })}
          onPress={() => onChange(removal)}
        />
      ))}
    </ScrollView>
  );
}
