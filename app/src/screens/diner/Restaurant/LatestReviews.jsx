import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Card, Columns, QueryState, Section, Text } from '../../../components';
import { useErrorText, useRead } from '../../../hooks';
import { colors } from '../../../theme';
import { useFormat } from '../../../utils/format';
import { ReviewCard } from '../../shared/ReviewCard';

const SHOWN = 4;

function Latest({ id }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const errorText = useErrorText();
  const query = useRead(`/restaurants/${id}/reviews`, { params: { limit: SHOWN }, offline: true });
  return (
    <QueryState query={query} errorText={errorText(query.error)}>
      {({ items, nextCursor, reviewCount }) => (
        <>
          <Columns>
            {items.map((review) => (
              <ReviewCard key={review.id} review={review} />
            ))}
          </Columns>
          {nextCursor && (
            <Button
              variant="outline"
              label={t('reviews.seeAll', { total: format.number(reviewCount) })}
              onPress={() => navigation.navigate('Reviews', { id })}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

export function LatestReviews({ restaurant }) {
  const { t } = useTranslation();
  return (
    <Section title={t('reviews.title')}>
      {restaurant.reviewCount > 0 ? (
        // A new count, as after a pull to refresh, fetches the reviews again.
        <Latest key={restaurant.reviewCount} id={restaurant.id} />
      ) : (
        <Card>
          <Text color={colors.secondary}>{t('reviews.emptyText')}</Text>
        </Card>
      )}
    </Section>
  );
}
