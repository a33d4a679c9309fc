import { Page } from '../../../navigation/Page';
import { NextPage } from './NextPage';
import { ReviewPhotoHost } from './ReviewPhotos';

/** A Page that lists the reviews of a paged `query`, each drawn by `card`. */
export function ReviewsPage({ query, card, empty, ...page }) {
  return (
    <ReviewPhotoHost>
      <Page
        query={query}
        list={{
          data: query.items,
          renderItem: ({ item }) => card(item),
          onEndReached: () => !query.isFetchNextPageError && query.loadMore(),
          footer: <NextPage query={query} />,
          empty,
        }}
        {...page}
      />
    </ReviewPhotoHost>
  );
}
