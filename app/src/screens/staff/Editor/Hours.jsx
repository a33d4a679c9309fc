import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { rangesOverlap } from '#rules/restaurants.js';
import { Field, ListRow, SectionCard } from '../../../components';
import { tones } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { DaySheet } from './DaySheet';

const WEEK = [1, 2, 3, 4, 5, 6, 0];

export function Hours({ value, error, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [editing, setEditing] = useState(null);
  const rangesOn = (day) => value.filter((range) => range.day === day);

  const setRanges = (days, ranges) =>
    onChange(
      WEEK.flatMap((day) =>
        (days.includes(day) ? ranges : rangesOn(day)).map((range) => ({ ...range, day })),
      ),
    );

  function summaryOf(day) {
    const ranges = rangesOn(day).map(({ open, close }) => format.timeRange(open, close));
    return ranges.join('\n') || t(value.length > 0 ? 'editor.hours.closed' : 'editor.hours.unset');
  }

  return (
    <Field error={error} hint={t('editor.hours.hint')}>
      <SectionCard title={t('editor.fields.hours')}>
        {WEEK.map((day) => (
          <ListRow
            key={day}
            label={format.weekday(day)}
            color={rangesOverlap(rangesOn(day)) ? tones.danger.text : undefined}
            value={summaryOf(day)}
            onPress={() => setEditing(day)}
          />
        ))}
      </SectionCard>
      {editing !== null && (
        <DaySheet
          day={editing}
          ranges={rangesOn(editing)}
          onChange={(ranges) => setRanges([editing], ranges)}
          onCopy={() => setRanges(WEEK, rangesOn(editing))}
          onClose={() => setEditing(null)}
        />
      )}
    </Field>
  );
}
