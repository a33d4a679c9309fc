import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, IconButton, QueryState, Section } from '../../../components';
import { useErrorText, usePagedRead, usePlans } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { ListedRestaurant } from '../shared/ListedRestaurant';
import { SearchBox } from '../shared/SearchBox';
import { useKeepResults } from '../shared/seenResults';
import { useSaves } from '../shared/useSaves';
import { Collections } from './Collections';
import { CurrentPlans } from './CurrentPlans';
import { Deals } from './Deals';
import { NearMe } from './NearMe';

function SearchBar({ navigation }) {
  const [text, setText] = useState('');
  function search() {
    navigation.navigate('Search', { q: text.trim() || undefined });
    setText('');
  }
  return <SearchBox value={text} onChangeText={setText} onSubmitEditing={search} />;
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const plans = usePlans();
  const restaurants = usePagedRead('/restaurants', { offline: true });
  useKeepResults(restaurants.items);
  // Puts the saved pages on a phone that has just signed in, before it goes offline.
  useSaves();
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
      headerAction={
        <IconButton
          frosted
          icon="bookmark-outline"
          label={t('saved.title')}
          onPress={() => navigation.navigate('Saved')}
        />
      }
      list={{
        pages: restaurants,
        renderItem: ({ item }) => <ListedRestaurant restaurant={item} />,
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
      <SearchBar navigation={navigation} />
      <CurrentPlans plans={plans} />
      <NearMe />
      <Collections />
      <Deals />
      <Section title={t('home.restaurants')} />
    </Page>
  );
}
