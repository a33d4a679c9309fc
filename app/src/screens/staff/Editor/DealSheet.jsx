import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dealInput } from '#rules/inputs/tickets.js';
import { addDays, koreaDate } from '#rules/koreaTime.js';
import { DateField, Field, PillStrip, TextField } from '../../../components';
import { FormSheet } from '../../../forms';
import { useForm } from '../../../hooks';
import { useAnnounce, useDesk } from '../desk';

const USUAL_DAYS = 30;
const NUMBERS = { originalKrw: 'original', priceKrw: 'price', stock: 'stock' };

export function DealSheet({ programs, onClose }) {
  const { t } = useTranslation();
  const announce = useAnnounce();
  const { path } = useDesk();
  const [today] = useState(() => koreaDate(Date.now()));
  const form = useForm(dealInput, {
    defaultValues: {
      programId: programs[0].id,
      originalKrw: programs[0].priceKrw,
      priceKrw: '',
      stock: '',
      validFrom: today,
      validTo: addDays(today, USUAL_DAYS),
    },
    request: (data) => ({ url: `${path}/deals`, data }),
    blame: { validity_passed: 'validTo', not_your_program: 'programId' },
    onSuccess() {
      onClose();
      announce(t('tickets.staff.added'));
    },
  });
  const program = form.field('programId');

  function choose(id) {
    program.onChange(id);
    form.set('originalKrw', programs.find((each) => each.id === id).priceKrw);
  }

  return (
    <FormSheet
      form={form}
      title={t('tickets.staff.newDeal')}
      submitLabel={t('tickets.staff.add')}
      onClose={onClose}
    >
      <Field label={t('tickets.staff.program')} error={program.error}>
        <PillStrip
          wrap
          label={t('tickets.staff.program')}
          options={programs.map(({ id, name }) => ({ value: id, label: name }))}
          value={program.value}
          onChange={choose}
        />
      </Field>
      {Object.entries(NUMBERS).map(([name, word]) => (
        <TextField
          key={name}
          label={t(`tickets.staff.${word}`)}
          inputMode="numeric"
          {...form.text(name)}
        />
      ))}
      <DateField label={t('tickets.staff.from')} min={today} {...form.field('validFrom')} />
      <DateField
        label={t('tickets.staff.to')}
        min={form.values.validFrom}
        {...form.field('validTo')}
      />
    </FormSheet>
  );
}
