import { memo } from 'react';
import { QueryState, Section } from '../../../components';
import { useErrorText, useOnline, useRead } from '../../../hooks';
import { ListedRestaurant } from '../shared/ListedRestaurant';
import { Strip } from './Strip';

export const Collections = memo(function Collections() {
  const errorText = useErrorText();
  const online = useOnline();
  const query = useRead('/collections', { offline: true });
  // There may be none, so no room is held while they load, and the banner speaks when offline.
  if (!query.data && !(query.isError && online)) return null;

  return (
    <QueryState query={query} errorText={errorText(query.error)}>
      {({ items }) =>
        items.map(({ id, title, restaurants }) => (
          <Section key={id} title={title}>
            <Strip label={title}>
              {restaurants.map((restaurant) => (
                <ListedRestaurant key={restaurant.id} tile restaurant={restaurant} />
              ))}
            </Strip>
          </Section>
        ))
      }
    </QueryState>
  );
});
