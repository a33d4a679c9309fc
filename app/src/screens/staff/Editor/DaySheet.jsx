import { useTranslation } from 'react-i18next';
import { RANGES_A_DAY, rangesOverlap } from '#rules/restaurants.js';
import { Button, IconButton, Notice, Row, Sheet, Text, TimeField } from '../../../components';
import { useFormat } from '../../../utils/format';
import { styles } from './styles';

const ALL_DAY = { open: '11:30', close: '22:00' };
const BREAK = { from: '15:00', to: '17:00' };

/** The second range comes from cutting a break out of the first, if it spans the afternoon. */
function withAnotherRange([range]) {
  if (!range) return [ALL_DAY];
  const { open, close } = range;
  if (open >= BREAK.from) return [{ ...ALL_DAY, close: BREAK.from }, range];
  if (close > open && close <= BREAK.to) return [range, { ...ALL_DAY, open: BREAK.to }];
  return [
    { open, close: BREAK.from },
    { open: BREAK.to, close },
  ];
}

export function DaySheet({ day, ranges, onChange, onCopy, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();

  const timeField = (range, index, end) => (
    <TimeField
      grow
      label={t(`editor.hours.${end}${index > 0 ? 'Again' : ''}`)}
      value={range[end]}
      onChange={(time) =>
        onChange(ranges.map((each) => (each === range ? { ...each, [end]: time } : each)))
      }
    />
  );

  function copy() {
    onCopy();
    onClose();
  }

  return (
    <Sheet
      title={t('editor.hours.day', { day: format.weekday(day) })}
      subtitle={t('editor.hours.midnight')}
      onClose={onClose}
      actions={
        <>
          <Button grow variant="outline" label={t('editor.hours.copy')} onPress={copy} />
          <Button grow label={t('common.done')} onPress={onClose} />
        </>
      }
    >
      {ranges.length === 0 && <Text>{t('editor.hours.closedAllDay')}</Text>}
      {ranges.map((range, index) => (
        <Row key={index} style={styles.labelledFields}>
          {timeField(range, index, 'open')}
          {timeField(range, index, 'close')}
          <IconButton
            icon="trash-outline"
            label={t('editor.remove', { name: format.timeRange(range.open, range.close) })}
            onPress={() => onChange(ranges.filter((each) => each !== range))}
          />
        </Row>
      ))}
      {rangesOverlap(ranges) && <Notice tone="danger" text={t('errors.hours_overlap')} />}
      {ranges.length < RANGES_A_DAY && (
        <Button
          variant="outline"
          icon="add"
          label={t(ranges.length > 0 ? 'editor.hours.addBreak' : 'editor.hours.add')}
          onPress={() => onChange(withAnotherRange(ranges))}
        />
      )}
    </Sheet>
  );
}
