import { useTranslation } from 'react-i18next';
import { EmptyState, FigureBanner } from '../../../components';
import { usePagedRead } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { ReviewCard } from '../../shared/ReviewCard';
import { ReviewsPage } from '../../shared/ReviewsPage';
import { useRestaurant } from '../shared/requests';
import { UnavailablePage } from '../shared/UnavailablePage';

export function ReviewsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = route.params;
  const { data: restaurant, gone } = useRestaurant(id);
  const query = usePagedRead(`/restaurants/${id}/reviews`);
  const { ratingAvg, reviewCount } = query.data?.pages.at(-1) ?? {};
  if (gone) return <UnavailablePage title={t('reviews.title')} />;

  return (
    <ReviewsPage
      title={t('reviews.title')}
      subtitle={restaurant?.name}
      query={query}
      card={(review) => <ReviewCard review={review} />}
      empty={
        <EmptyState
          icon="star-outline"
          title={t('reviews.empty')}
          text={t('reviews.emptyHint')}
          action={{
            label: t('restaurant.book'),
            onPress: () => navigation.navigate('Book', { id }),
          }}
        />
      }
    >
      {reviewCount > 0 && (
        <FigureBanner
          icon="star"
          label={t('reviews.average')}
          figure={ratingAvg.toFixed(1)}
          caption={t('reviews.fromVisits', {
            count: reviewCount,
            total: format.number(reviewCount),
          })}
        />
      )}
    </ReviewsPage>
  );
}
