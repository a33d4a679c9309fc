import { Page } from '../../navigation/Page';
import { ReviewPhotoHost } from './ReviewPhotos';

/** A Page that lists the reviews of a paged `query`, each drawn by `card`. */
export function ReviewsPage({ query, card, empty, ...page }) {
  return (
    <ReviewPhotoHost>
      <Page
        query={query}
        list={{
          pages: query,
          renderItem: ({ item }) => card(item),
          empty,
        }}
        {...page}
      />
    </ReviewPhotoHost>
  );
}
