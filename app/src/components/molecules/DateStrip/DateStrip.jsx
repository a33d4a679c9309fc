import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, DAY, koreaDate, koreaInstant, weekdayOf } from '#rules/koreaTime.js';
import { colors, useWide } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { CalendarSheet } from '../Calendar/CalendarSheet';
import { dayOfMonth, daysFrom, isWithin } from '../Calendar/days';
import { styles } from './styles';

function Day({ date, chosen, ...props }) {
  const format = useFormat();
  return (
    <Touchable
      role="radio"
      label={format.day(date)}
      aria-checked={chosen}
      style={[styles.day, chosen && styles.chosen, props.disabled && styles.outside]}
      {...props}
    >
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {format.weekday(weekdayOf(date))}
      </Text>
      <Text
        variant="heading"
        color={chosen ? colors.link : colors.body}
        maxFontSizeMultiplier={1.4}
      >
        {dayOfMonth(date)}
      </Text>
    </Touchable>
  );
}

/** The page of days that holds `value`. Pages are counted from today, so a tap never moves one. */
export function DateStrip({ value, min, max, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [today] = useState(() => koreaDate(Date.now()));
  const [calendarOpen, setCalendarOpen] = useState(false);
  const length = useWide() ? 10 : 6;
  const origin = min > today ? min : today;
  const daysAway = (koreaInstant(value) - koreaInstant(origin)) / DAY;
  const first = addDays(origin, Math.floor(daysAway / length) * length);

  const turnTo = (date) => ({
    disabled: !isWithin(date, { min, max }),
    onPress: () => onChange(date),
  });

  return (
    <Stack gap={0}>
      <Row gap={0} style={styles.head}>
        <Text variant="label" style={styles.month}>
          {format.month(value)}
        </Text>
        <IconButton
          icon="chevron-back"
          label={t('common.earlierDays')}
          {...turnTo(addDays(first, -1))}
        />
        <IconButton
          icon="chevron-forward"
          label={t('common.laterDays')}
          {...turnTo(addDays(first, length))}
        />
        <IconButton
          icon="calendar-outline"
          label={t('common.openCalendar')}
          onPress={() => setCalendarOpen(true)}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('common.date')} gap={6}>
        {daysFrom(first, length).map((date) => (
          <Day key={date} date={date} chosen={date === value} {...turnTo(date)} />
        ))}
      </Row>
      <CalendarSheet
        visible={calendarOpen}
        title={t('common.date')}
        onClose={() => setCalendarOpen(false)}
        {...{ value, min, max, onChange }}
      />
    </Stack>
  );
}
