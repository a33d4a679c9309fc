import { ErrorState, Loading } from '../components';
import { useErrorText } from '../hooks';

export function NextPage({ query }) {
  const errorText = useErrorText();
  if (query.isFetchingNextPage) return <Loading />;
  if (!query.isFetchNextPageError) return null;
  return <ErrorState text={errorText(query.error)} onRetry={query.loadMore} />;
}
