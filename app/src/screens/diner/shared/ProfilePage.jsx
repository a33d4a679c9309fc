import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, QueryState, Section } from '../../../components';
import { useErrorText, usePagedRead } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { ReviewCard } from './ReviewCard';

/** `children`, then the reviews that the user `id` wrote. `empty` says why there may be none. */
export function ProfilePage({ id, empty, children, ...page }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const reviews = usePagedRead(`/users/${id}/reviews`);
  const list = {
    data: reviews.items,
    renderItem: ({ item }) => <ReviewCard showRestaurant review={item} />,
    onEndReached: reviews.loadMore,
    footer: reviews.isFetchingNextPage ? <Loading /> : null,
    empty: (
      <QueryState query={reviews} errorText={errorText(reviews.error)}>
        {() => <EmptyState icon="star-outline" title={t('profile.noReviews')} {...empty} />}
      </QueryState>
    ),
  };

  return (
    <Page title={t('profile.title')} list={list} {...page}>
      {children}
      <Section title={t('profile.reviews')} />
    </Page>
  );
}
