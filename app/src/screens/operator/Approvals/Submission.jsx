import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { CUISINES } from '#rules/vocabulary.js';
import { Button, StripedCard } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { dotted, useFormat } from '../../../utils/format';
import { statusOf } from '../shared/statuses';

const DECISIONS = { pending: ['hide', 'approve'], live: ['hide'], hidden: ['restore'] };

function Decision({ action, restaurant: { id, name } }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const words = (part) => t(`operator.approvals.${action}.${part}`, { name });
  const hides = action === 'hide';
  const write = useWrite(() => ({ url: `/restaurants/${id}/${action}` }), {
    onSuccess() {
      setAsking(false);
      Toast.show({ type: 'success', text1: words('done') });
    },
  });

  return (
    <>
      <Button
        compact
        variant={hides ? 'outline' : 'primary'}
        label={words('label')}
        disabled={write.disabled}
        onPress={() => setAsking(true)}
      />
      <WriteDialog
        write={write}
        visible={asking}
        tone={hides ? 'danger' : 'success'}
        icon={hides ? 'eye-off-outline' : 'checkmark'}
        title={words('title')}
        text={words('text')}
        confirmLabel={words('label')}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function Submission({ restaurant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { id, name, status, region, cuisine, priceBand, address, createdAt } = restaurant;

  return (
    <StripedCard
      title={name}
      status={statusOf(t, status)}
      rows={[
        {
          icon: 'restaurant-outline',
          text: dotted(region, format.term(CUISINES, cuisine), format.priceBand(priceBand)),
        },
        { icon: 'location-outline', text: address },
        {
          icon: 'calendar-outline',
          text: t('operator.approvals.submitted', { when: format.dayTime(createdAt) }),
        },
      ]}
      onPress={() => navigation.navigate('Restaurant', { id })}
    >
      {DECISIONS[status].map((action) => (
        <Decision key={action} action={action} restaurant={restaurant} />
      ))}
    </StripedCard>
  );
}
