import { useRestaurant } from '../shared/requests';
import { useSaves } from '../shared/useSaves';

/** A restaurant's page. Until it arrives, and offline, its saved copy stands in. */
export function useRestaurantPage(id) {
  const query = useRestaurant(id);
  const saves = useSaves();
  // It has been hidden since this phone last saw it.
  if (query.error?.status === 404) return { ...query, data: undefined };
  const copy = saves.data?.items.find((page) => page.id === id);
  return query.data || !copy ? query : { ...query, data: copy, dataUpdatedAt: saves.dataUpdatedAt };
}
