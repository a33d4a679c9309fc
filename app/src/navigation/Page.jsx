import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryState, Screen } from '../components';
import { useErrorText } from '../hooks';
import { NextPage } from './NextPage';
import { OfflineBanner } from './OfflineBanner';

function withPaging({ pages, ...list }) {
  if (!pages) return list;
  return {
    data: pages.items,
    // A page that failed waits for its retry button, or each scroll would ask for it again.
    onEndReached: () => !pages.isFetchNextPageError && pages.loadMore(),
    footer: <NextPage query={pages} />,
    ...list,
  };
}

/**
 * A Screen that knows its way back and whether the app is online. Given a `query`, it also shows
 * loading and failure, pulls to refresh, and passes the data to `children` if that is a function.
 * A `list` may take its rows from `pages`, a paged read, and then loads more as it is scrolled.
 */
export function Page({ query, list, actions, children, ...screen }) {
  const navigation = useNavigation();
  const errorText = useErrorText();
  const [refreshing, setRefreshing] = useState(false);
  const pushed = navigation.getState()?.type === 'stack';
  const loaded = !query || query.data !== undefined;

  async function refresh() {
    setRefreshing(true);
    await query.refetch();
    setRefreshing(false);
  }

  function body() {
    if (!loaded) return <QueryState query={query} errorText={errorText(query.error)} />;
    return typeof children === 'function' ? children(query?.data) : children;
  }

  return (
    <Screen
      onBack={pushed ? () => navigation.goBack() : undefined}
      banner={<OfflineBanner asOf={query?.dataUpdatedAt} />}
      onRefresh={query && refresh}
      refreshing={refreshing}
      list={loaded && list ? withPaging(list) : undefined}
      actions={loaded ? actions : undefined}
      {...screen}
    >
      {body()}
    </Screen>
  );
}
