import { areaOf } from '#rules/places.js';
import { searchNameOf, searchTextOf } from '#rules/search.js';

/** The row of `listings` for a row of `restaurants`. */
export function listingRow(restaurant, programNames) {
  const { id, ratingAvg, cuisine, priceBand, tableTypes } = restaurant;
  const amenities = JSON.parse(restaurant.amenities);
  const purposes = JSON.parse(restaurant.purposes);
  return {
    id,
    ratingAvg,
    cuisine: cuisine.toLowerCase(),
    priceBand,
    tableTypes,
    area: areaOf(restaurant),
    name: searchNameOf(restaurant),
    words: searchTextOf({ ...restaurant, amenities, purposes }, programNames),
  };
}
