import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  Loading,
  QueryState,
  RestaurantCard,
  Section,
} from '../../../components';
import { useErrorText, usePagedRead, usePlans } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { photoUrl } from '../../../services/server';
import { Collections } from './Collections';
import { CurrentPlans } from './CurrentPlans';
import { Deals } from './Deals';

function NextPage({ restaurants }) {
  if (restaurants.isFetchingNextPage) return <Loading />;
  return restaurants.isFetchNextPageError && <ErrorState onRetry={restaurants.loadMore} />;
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const plans = usePlans();
  const restaurants = usePagedRead('/restaurants', { offline: true });
  // Each half shows its own loading and failure, so neither holds up the other.
  const both = {
    data: null,
    dataUpdatedAt: plans.dataUpdatedAt,
    refetch: () => Promise.all([plans.refetch(), restaurants.refetch()]),
  };

  return (
    <Page
      title={t('home.title')}
      query={both}
      list={{
        data: restaurants.items,
        onEndReached: restaurants.loadMore,
        renderItem: ({ item }) => (
          <RestaurantCard
            restaurant={item}
            photoUri={item.photo && photoUrl(item.photo, 'small')}
            onPress={() => navigation.navigate('Restaurant', { id: item.id })}
          />
        ),
        footer: <NextPage restaurants={restaurants} />,
        empty: (
          <QueryState query={restaurants} errorText={errorText(restaurants.error)}>
            {() => (
              <EmptyState
                icon="restaurant-outline"
                title={t('home.noRestaurants')}
                text={t('home.noRestaurantsText')}
                action={{ label: t('home.refresh'), onPress: restaurants.refetch }}
              />
            )}
          </QueryState>
        ),
      }}
    >
      <CurrentPlans plans={plans} />
      <Collections />
      <Deals />
      <Section title={t('home.restaurants')} />
    </Page>
  );
}
