import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionCard } from '../../../components';
import { useValidity } from '../../../utils/tickets';

/** When and where a deal or a purchase can be used, under the rows in `children`. */
export function TicketFacts({ offer, children }) {
  const { t } = useTranslation();
  const validity = useValidity();
  const navigation = useNavigation();
  const { id, name, address } = offer.restaurant;
  return (
    <SectionCard>
      {children}
      <ListRow icon="calendar-outline" label={t('tickets.valid')} value={validity(offer)} />
      <ListRow
        icon="location-outline"
        label={name}
        detail={address}
        onPress={() => navigation.navigate('Restaurant', { id })}
      />
    </SectionCard>
  );
}
