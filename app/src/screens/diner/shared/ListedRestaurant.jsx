import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { metresBetween } from '#rules/places.js';
import { RestaurantCard } from '../../../components';
import { photoUrl } from '../../../services/server';
import { useLocation } from '../../../stores/location';
import { distanceText } from '../../../utils/distance';

/** A card that opens its restaurant, carrying the date and party of a `visit` along. */
export const ListedRestaurant = memo(function ListedRestaurant({ restaurant, visit, ...card }) {
  const navigation = useNavigation();
  const position = useLocation((state) => state.position);
  return (
    <RestaurantCard
      restaurant={restaurant}
      photoUri={photoUrl(restaurant.photo ?? restaurant.photos?.[0], 'small')}
      note={position && distanceText(metresBetween(position, restaurant))}
      onPress={() => navigation.navigate('Restaurant', { id: restaurant.id, ...visit })}
      {...card}
    />
  );
});
