import { useTranslation } from 'react-i18next';
import { AMENITIES, PURPOSES } from '#rules/vocabulary.js';
import { Icon, Rating, Row, Stack, StatusPill, Text } from '../../../components';
import { colors } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { openingAt } from './openingHours';
import { styles } from './styles';

function OpenNow({ hours, now }) {
  const { t } = useTranslation();
  const { until, opensAt } = openingAt(hours, now);
  if (until) {
    return (
      <StatusPill tone="success" icon="time" label={t('restaurant.openUntil', { time: until })} />
    );
  }
  const label = opensAt ? t('restaurant.opensAt', { time: opensAt }) : t('restaurant.closedNow');
  return <StatusPill tone="neutral" icon="time-outline" label={label} />;
}

export function Summary({ restaurant, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ratingAvg, reviewCount, hours, amenities, purposes } = restaurant;
  const tags = [
    ...purposes.map((term) => ['heart-outline', format.term(PURPOSES, term)]),
    ...amenities.map((term) => ['checkmark', format.term(AMENITIES, term)]),
  ];

  return (
    <Stack>
      <Row between wrap>
        <Row>
          {reviewCount > 0 && <Rating value={ratingAvg} variant="strong" />}
          <Text color={colors.secondary}>
            {reviewCount > 0
              ? t('restaurant.reviews', { count: reviewCount })
              : t('restaurant.noReviews')}
          </Text>
        </Row>
        {hours.length > 0 && <OpenNow hours={hours} now={now} />}
      </Row>
      {tags.length > 0 && (
        <Row wrap gap={6}>
          {tags.map(([icon, label]) => (
            <Row key={icon + label} gap={6} style={styles.tag}>
              <Icon name={icon} size={14} color={colors.title} />
              <Text>{label}</Text>
            </Row>
          ))}
        </Row>
      )}
    </Stack>
  );
}
