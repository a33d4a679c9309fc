import { useTranslation } from 'react-i18next';
import { EmptyState, QueryState, Section } from '../../../components';
import { useErrorText, usePagedRead } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { ReviewCard } from '../../shared/ReviewCard';
import { ReviewPhotoHost } from '../../shared/ReviewPhotos';

/** `children`, then the reviews that the user `id` wrote. The children show even if those fail. */
export function ProfilePage({ id, query, emptyHint, children, ...page }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const reviews = usePagedRead(`/users/${id}/reviews`);
  const list = {
    pages: reviews,
    renderItem: ({ item }) => <ReviewCard showRestaurant review={item} />,
    empty: (
      <QueryState query={reviews} errorText={errorText(reviews.error)}>
        {() => <EmptyState icon="star-outline" title={t('profile.noReviews')} text={emptyHint} />}
      </QueryState>
    ),
  };

  return (
    <ReviewPhotoHost>
      <Page title={t('profile.title')} query={query} list={list} {...page}>
        {children}
        <Section title={t('profile.reviews')} />
      </Page>
    </ReviewPhotoHost>
  );
}
