import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits.js';
import { Button, Card, IconButton, Row, Section, Text, TextField } from '../../../components';
import { useTextWidth } from '../../../theme';
import { styles } from './styles';

export function BestDishes({ form }) {
  const { t } = useTranslation();
  const { value: dishes, onChange } = form.field('bestDishes');
  const nameWidth = useTextWidth(120);
  const priceWidth = useTextWidth(88);

  const input = (index, part) => ({
    hideLabel: true,
    label: t(`editor.dishes.${part}Of`, { number: index + 1 }),
    placeholder: t(`editor.fields.${part === 'name' ? 'dish' : part}`),
    value: String(dishes[index][part]),
    error: form.field(`bestDishes.${index}.${part}`).error,
    onChangeText: (text) =>
      onChange(dishes.map((dish, at) => (at === index ? { ...dish, [part]: text } : dish))),
  });

  return (
    <Section title={t('editor.fields.bestDishes')}>
      <Card>
        <Text variant="caption">{t('editor.dishes.hint')}</Text>
        {dishes.map((dish, index) => (
          <Row key={index} wrap style={styles.fields}>
            <TextField {...input(index, 'name')} style={{ flex: 1, minWidth: nameWidth }} />
            <TextField
              {...input(index, 'priceKrw')}
              inputMode="numeric"
              style={{ width: priceWidth }}
            />
            <IconButton
              icon="trash-outline"
              label={t('editor.dishes.remove', { number: index + 1 })}
              onPress={() => onChange(dishes.filter((each) => each !== dish))}
            />
          </Row>
        ))}
        {dishes.length < LIMITS.bestDishes && (
          <Button
            variant="outline"
            icon="add"
            label={t('editor.dishes.add')}
            onPress={() => onChange([...dishes, { name: '', priceKrw: '' }])}
          />
        )}
      </Card>
    </Section>
  );
}
