import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TICKET_LIMITS } from '#rules/tickets.js';
import {
  Button,
  DealPrices,
  ListRow,
  Row,
  SectionCard,
  Sheet,
  StatusPill,
} from '../../../components';
import { useOnline, useRead } from '../../../hooks';
import { dealStatus, useValidity } from '../../../utils/tickets';

function useDealsAt(restaurant) {
  const params = { restaurantId: restaurant.id, limit: TICKET_LIMITS.openDeals };
  return useRead('/deals', { params, offline: true }).data?.items ?? [];
}

function DealRows({ title, deals, onLeave }) {
  const { t } = useTranslation();
  const validity = useValidity();
  const navigation = useNavigation();
  return (
    <SectionCard title={title}>
      {deals.map((deal) => (
        <ListRow
          key={deal.id}
          label={deal.program.name}
          detail={validity(deal)}
          onPress={() => {
            onLeave?.();
            navigation.navigate('Deal', { id: deal.id });
          }}
        >
          <Row wrap style={{ flexShrink: 1 }}>
            <DealPrices deal={deal} />
            <StatusPill {...dealStatus(deal, t)} />
          </Row>
        </ListRow>
      ))}
    </SectionCard>
  );
}

export function Deals({ restaurant }) {
  const { t } = useTranslation();
  const deals = useDealsAt(restaurant);
  return deals.length > 0 ? <DealRows title={t('tickets.ticketDeals')} deals={deals} /> : null;
}

/** Opens the restaurant's one deal, or asks which. */
export function BuyTicketButton({ restaurant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const deals = useDealsAt(restaurant);
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  if (deals.length === 0) return null;

  return (
    <>
      <Button
        grow
        variant="outline"
        label={t('tickets.buyTicket')}
        disabled={!online}
        onPress={() =>
          deals.length === 1 ? navigation.navigate('Deal', { id: deals[0].id }) : setChoosing(true)
        }
      />
      <Sheet
        visible={choosing}
        title={t('tickets.ticketDeals')}
        subtitle={restaurant.name}
        onClose={close}
      >
        <DealRows deals={deals} onLeave={close} />
      </Sheet>
    </>
  );
}
