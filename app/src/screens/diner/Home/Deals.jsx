import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, Section } from '../../../components';
import { useRead } from '../../../hooks';
import { DealLink } from '../shared/DealLink';

const SHOWN = 4;

/** The newest deals. Home does without them if there are none, or they cannot be loaded. */
export const Deals = memo(function Deals() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useRead('/deals', { params: { limit: SHOWN }, offline: true });
  if (!data?.items.length) return null;

  return (
    <Section
      title={t('tickets.ticketDeals')}
      action={
        <Button
          variant="link"
          compact
          label={t('tickets.seeAll')}
          onPress={() => navigation.navigate('Tickets', { show: undefined })}
        />
      }
    >
      <Columns>
        {data.items.map((deal) => (
          <DealLink key={deal.id} deal={deal} />
        ))}
      </Columns>
    </Section>
  );
});
