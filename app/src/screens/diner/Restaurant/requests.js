import { useRestaurant } from '../shared/requests';
import { useSaves } from '../shared/useSaves';

/** A restaurant's page. Until it arrives, and offline, its saved copy stands in. */
export function useRestaurantPage(id) {
  const query = useRestaurant(id);
  const saves = useSaves();
  const copy = saves.data?.items.find((page) => page.id === id);
  return query.data || !copy ? query : { ...query, data: copy, dataUpdatedAt: saves.dataUpdatedAt };
}
