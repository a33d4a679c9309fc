import { useNavigation } from '@react-navigation/native';
import { DealCard } from '../../../components';
import { photoUrl } from '../../../services/server';

export function DealLink({ deal }) {
  const navigation = useNavigation();
  return (
    <DealCard
      deal={deal}
      photoUri={photoUrl(deal.restaurant.photo, 'small')}
      onPress={() => navigation.navigate('Deal', { id: deal.id })}
    />
  );
}
