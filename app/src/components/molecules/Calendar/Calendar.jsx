import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { koreaDate } from '#rules/koreaTime.js';
import { colors, space } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Row, Stack } from '../../atoms/Layout/Layout';
import { Text } from '../../atoms/Text/Text';
import { ChoiceCell } from '../ChoiceCell/ChoiceCell';
import { dayOfMonth, firstOfMonth, isWithin, monthCells, nextMonth, previousMonth } from './days';
import { styles } from './styles';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

export function Calendar({ value, min, max, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [month, setMonth] = useState(() => firstOfMonth(value || min || koreaDate(Date.now())));

  return (
    <Stack gap={space.xs}>
      <Row between>
        <IconButton
          icon="chevron-back"
          label={t('common.previousMonth')}
          disabled={month <= min}
          onPress={() => setMonth(previousMonth(month))}
        />
        <Text variant="title" aria-live="polite">
          {format.month(month)}
        </Text>
        <IconButton
          icon="chevron-forward"
          label={t('common.nextMonth')}
          disabled={nextMonth(month) > max}
          onPress={() => setMonth(nextMonth(month))}
        />
      </Row>
      <View aria-hidden style={styles.weeks}>
        {WEEK.map((weekday) => (
          <Text
            key={weekday}
            variant="caption"
            center
            color={colors.title}
            maxFontSizeMultiplier={1.4}
            style={styles.day}
          >
            {format.weekday(weekday)}
          </Text>
        ))}
      </View>
      <View role="radiogroup" aria-label={format.month(month)} style={styles.weeks}>
        {monthCells(month).map((date, index) => (
          <View key={date ?? index} style={[styles.day, styles.cell]}>
            {date && (
              <ChoiceCell
                text={dayOfMonth(date)}
                label={format.day(date)}
                chosen={date === value}
                disabled={!isWithin(date, { min, max })}
                onPress={() => onChange(date)}
              />
            )}
          </View>
        ))}
      </View>
    </Stack>
  );
}
