import { useTranslation } from 'react-i18next';
import { CUISINES } from '#rules/vocabulary.js';
import { Card, Columns, TextField } from '../components';
import { useFormat } from '../utils/format';
import { PositionFields } from './PositionFields';
import { ChoiceField, TermField } from './TermFields';

/** The fields that every restaurant must have. */
export function RestaurantBasics({ form }) {
  const { t } = useTranslation();
  const format = useFormat();
  const bands = [1, 2, 3, 4].map((value) => ({ value, label: format.priceBand(value) }));

  return (
    <Columns>
      <Card>
        <TextField {...form.text('name')} label={t('editor.fields.name')} />
        <TermField
          {...form.field('cuisine')}
          vocabulary={CUISINES}
          label={t('editor.fields.cuisine')}
          ownLabel={t('editor.ownCuisine')}
        />
        <ChoiceField
          {...form.field('priceBand')}
          label={t('editor.fields.priceBand')}
          options={bands}
        />
      </Card>
      <Card>
        <TextField
          {...form.text('region')}
          label={t('editor.fields.region')}
          hint={t('editor.regionHint')}
        />
        <TextField {...form.text('address')} label={t('editor.fields.address')} />
        <PositionFields form={form} />
      </Card>
    </Columns>
  );
}
