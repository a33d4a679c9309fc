import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryState, Screen } from '../components';
import { useErrorText } from '../hooks';
import { OfflineBanner } from './OfflineBanner';

/**
 * A Screen that knows its way back and whether the app is online. Given a `query`, it also shows
 * loading and failure, pulls to refresh, and passes the data to `children` if that is a function.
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
      list={loaded ? list : undefined}
      actions={loaded ? actions : undefined}
      {...screen}
    >
      {body()}
    </Screen>
  );
}
