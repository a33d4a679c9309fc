import { useTranslation } from 'react-i18next';
import { CORKAGE_POLICIES } from '#rules/states.js';
import { AMENITIES, PURPOSES, TABLE_TYPES } from '#rules/vocabulary.js';
import { Card, Columns, TextField } from '../../../components';
import { ChoiceField, TermField, VocabularyField } from '../../../forms';

// Valet has a field of its own.
const AMENITY_PILLS = Object.keys(AMENITIES).filter((term) => term !== 'valet');

export function Details({ form }) {
  const { t } = useTranslation();
  const labelled = (name) => ({ ...form.field(name), label: t(`editor.fields.${name}`) });
  const number = (name) => ({
    ...form.text(name),
    label: t(`editor.fields.${name}`),
    inputMode: 'numeric',
  });
  const choices = (name, values) =>
    values.map((value) => ({ value, label: t(`editor.${name}.${value}`) }));

  function chooseCorkage(policy) {
    form.set('corkage', policy);
    if (policy !== 'fee') form.set('corkageFeeKrw', null);
  }

  return (
    <Columns>
      <Card>
        <TermField
          multiple
          {...labelled('purposes')}
          vocabulary={PURPOSES}
          ownLabel={t('editor.ownPurposes')}
        />
        <TermField
          multiple
          {...labelled('amenities')}
          vocabulary={AMENITIES}
          terms={form.values.amenities.includes('valet') ? undefined : AMENITY_PILLS}
          ownLabel={t('editor.ownAmenities')}
        />
      </Card>
      <Card>
        <VocabularyField multiple {...labelled('tableTypes')} vocabulary={TABLE_TYPES} />
        <ChoiceField {...labelled('valet')} options={choices('valet', [true, false])} />
        <ChoiceField
          {...labelled('corkage')}
          options={choices('corkage', CORKAGE_POLICIES)}
          onChange={chooseCorkage}
        />
        {form.values.corkage === 'fee' && <TextField {...number('corkageFeeKrw')} />}
        <TextField {...number('avgSeatMinutes')} hint={t('editor.avgSeatHint')} />
      </Card>
    </Columns>
  );
}
