import { useTranslation } from 'react-i18next';
import { Button, Row, Stack, TimeField } from '../../../components';
import { space } from '../../../theme';
import { useSmallHoursHint } from './useSmallHoursHint';

/** A list of times: the picker adds one, and a tap on one removes it. */
export function TimesField({ value: times, error, onChange }) {
  const { t } = useTranslation();
  const hint = useSmallHoursHint(times);
  return (
    <Stack gap={space.sm}>
      <TimeField
        label={t('staff.slots.starts')}
        placeholder={t('staff.slots.addTime')}
        hint={hint}
        error={error}
        onChange={(time) => onChange([...new Set([...times, time])].sort())}
      />
      {times.length > 0 && (
        <Row wrap>
          {times.map((time) => (
            <Button
              key={time}
              compact
              variant="outline"
              icon="close"
              label={time}
              aria-label={t('staff.slots.removeTime', { time })}
              onPress={() => onChange(times.filter((other) => other !== time))}
            />
          ))}
        </Row>
      )}
    </Stack>
  );
}
