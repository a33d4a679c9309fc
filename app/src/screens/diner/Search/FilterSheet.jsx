import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#rules/limits.js';
import { CUISINES, TABLE_TYPES } from '#rules/vocabulary.js';
import { Button, DateField, Field, PillStrip, Sheet, Stepper } from '../../../components';
import { useFormat } from '../../../utils/format';
import { NO_FILTERS, USUAL_PARTY } from './filters';

const PRICE_BANDS = [1, 2, 3, 4];

export function FilterSheet({ filters, today, onApply, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState(filters);
  const setter = (name) => (value) => setDraft({ ...draft, [name]: value });

  const choice = (name, values, labelOf) => (
    <Field label={t(`search.${name}`)}>
      <PillStrip
        wrap
        label={t(`search.${name}`)}
        options={[
          { value: undefined, label: t('search.any') },
          ...values.map((value) => ({ value, label: labelOf(value) })),
        ]}
        value={draft[name]}
        onChange={setter(name)}
      />
    </Field>
  );

  return (
    <Sheet
      title={t('search.filters')}
      onClose={onClose}
      actions={
        <>
          <Button
            grow
            variant="outline"
            label={t('search.reset')}
            onPress={() => setDraft(NO_FILTERS)}
          />
          <Button grow label={t('search.apply')} onPress={() => onApply(draft)} />
        </>
      }
    >
      <DateField
        label={t('search.date')}
        placeholder={t('search.anyDate')}
        hint={draft.date ? undefined : t('search.dateHint')}
        value={draft.date}
        min={today}
        onChange={setter('date')}
      />
      <Stepper
        label={t('search.partySize')}
        value={draft.partySize ?? USUAL_PARTY}
        max={LIMITS.partySize}
        onChange={setter('partySize')}
      />
      {choice('priceBand', PRICE_BANDS, format.priceBand)}
      {choice('tableType', Object.keys(TABLE_TYPES), format.tableType)}
      {choice('cuisine', Object.keys(CUISINES), (term) => format.term(CUISINES, term))}
    </Sheet>
  );
}
