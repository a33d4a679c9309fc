import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useHeldEntry, useOnline } from '../../../hooks';

export function JoinWaitlistButton({ restaurant: { id, status, waitlistOpen } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const held = useHeldEntry(id);
  if (!held && !(waitlistOpen && status === 'live')) return null;

  return (
    <Button
      grow
      variant="outline"
      label={t(held ? 'waitlist.myPlace' : 'waitlist.join')}
      disabled={!held && !online}
      onPress={() =>
        held
          ? navigation.navigate('WaitlistTicket', { id: held.id })
          : navigation.navigate('WaitlistJoin', { id })
      }
    />
  );
}
