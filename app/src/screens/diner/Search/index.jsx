import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { koreaDate } from '#rules/koreaTime.js';
import { SEARCH_LIMITS } from '#rules/search.js';
import { Button, ErrorState, IconButton, Loading, Notice, Stack } from '../../../components';
import { useErrorText, useNow } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useFormat } from '../../../utils/format';
import { ListedRestaurant } from '../shared/ListedRestaurant';
import { RestaurantMap } from '../shared/RestaurantMap';
import { SearchBox } from '../shared/SearchBox';
import { useWhereabouts } from '../shared/useWhereabouts';
import { FilterBar } from './FilterBar';
import { chipsOf, NO_FILTERS, readFilters } from './filters';
import { FilterSheet } from './FilterSheet';
import { NoMatches } from './NoMatches';
import { faultOf, useResults } from './requests';
import { styles } from './styles';
import { useTypedWords } from './useTypedWords';

function Result({ restaurant, visit, onWatch }) {
  const { t } = useTranslation();
  const full = restaurant.full && {
    tone: 'neutral',
    icon: 'close-circle',
    label: t('search.full'),
  };
  return (
    <Stack gap={0} style={styles.result}>
      <ListedRestaurant restaurant={restaurant} visit={visit} status={full} />
      {full && (
        <Button
          variant="link"
          compact
          icon="notifications-outline"
          label={t('alerts.notifyMe')}
          aria-label={`${t('alerts.notifyMe')}, ${restaurant.name}`}
          onPress={onWatch}
        />
      )}
    </Stack>
  );
}

export function SearchScreen({ navigation, route: { params = {} } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const today = koreaDate(useNow());
  const [filtering, setFiltering] = useState(false);
  const [mapShown, setMapShown] = useState(false);
  useWhereabouts();

  const linked = String(params.q ?? '');
  const typed = useTypedWords(navigation, linked);
  const q = faultOf(linked) ? '' : linked.trim();
  const filters = readFilters(params, today);
  const chips = chipsOf(filters, format);
  const { query, items, unmatched, offline } = useResults({ ...filters, q: q || undefined });
  const visit = { date: filters.date, partySize: filters.partySize };
  const opening = (screen) => (restaurant) =>
    navigation.navigate(screen, { id: restaurant.id, ...visit });
  const setFilters = (change) => navigation.setParams(change);

  function nothing() {
    if (!offline && query.isError) {
      return <ErrorState text={errorText(query.error)} onRetry={() => query.refetch()} />;
    }
    if (!offline && (query.isPending || query.isPlaceholderData)) return <Loading />;
    return (
      <NoMatches
        q={q}
        unmatched={unmatched}
        filtered={chips.length > 0}
        onWords={typed.setText}
        onClearFilters={() => setFilters(NO_FILTERS)}
      />
    );
  }

  return (
    <>
      <Page
        title={t('search.title')}
        query={{ ...query, data: null }}
        headerAction={
          <IconButton
            frosted
            icon={mapShown ? 'list-outline' : 'map-outline'}
            label={t(mapShown ? 'search.hideMap' : 'search.showMap')}
            onPress={() => setMapShown(!mapShown)}
          />
        }
        toolbar={
          <>
            <SearchBox
              value={typed.text}
              onChangeText={typed.setText}
              error={typed.fault && t(typed.fault, SEARCH_LIMITS)}
              style={styles.box}
            />
            <FilterBar chips={chips} onOpen={() => setFiltering(true)} onChange={setFilters} />
          </>
        }
        list={{
          data: items,
          pages: offline ? undefined : query,
          renderItem: ({ item }) => (
            <Result restaurant={item} visit={visit} onWatch={() => opening('Book')(item)} />
          ),
          empty: nothing(),
        }}
      >
        {(offline || (mapShown && items.length > 0)) && (
          <>
            {offline && <Notice text={t('search.offline')} />}
            {mapShown && items.length > 0 && (
              <RestaurantMap
                places={items}
                height={360}
                style={styles.map}
                onSelect={opening('Restaurant')}
              />
            )}
          </>
        )}
      </Page>
      {filtering && (
        <FilterSheet
          filters={filters}
          today={today}
          onClose={() => setFiltering(false)}
          onApply={(chosen) => {
            setFilters(chosen);
            setFiltering(false);
          }}
        />
      )}
    </>
  );
}
