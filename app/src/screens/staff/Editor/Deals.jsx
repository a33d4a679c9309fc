import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPastValidity } from '#rules/tickets.js';
import {
  Button,
  Columns,
  Notice,
  QueryState,
  Section,
  StripedCard,
  Text,
} from '../../../components';
import { WriteDialog } from '../../../forms';
import { useErrorText, useNow, useOnline, usePagedRead, useWrite } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { dealStatus, useValidity } from '../../../utils/tickets';
import { useAnnounce, useDesk } from '../desk';
import { DealSheet } from './DealSheet';

function DealSales({ deal }) {
  const { t } = useTranslation();
  const { won } = useFormat();
  const validity = useValidity();
  const announce = useAnnounce();
  const now = useNow();
  const [asking, setAsking] = useState(false);
  const stop = useWrite(() => ({ url: `/deals/${deal.id}/stop` }), {
    onSuccess() {
      setAsking(false);
      announce(t('tickets.staff.stopped'));
    },
  });
  const { stock: left, sold, redeemed } = deal;
  const isOpen = !deal.stoppedAt && !isPastValidity(deal, now);
  // Open but not on sale: the restaurant is not live, or the server takes no payments.
  const unlisted = { tone: 'warning', icon: 'eye-off', label: t('tickets.staff.unlisted') };
  const prices = { price: won(deal.priceKrw), original: won(deal.originalKrw) };

  return (
    <StripedCard
      title={deal.program.name}
      status={isOpen && !deal.onSale ? unlisted : dealStatus(deal, t)}
      rows={[
        { icon: 'pricetag-outline', text: t('tickets.staff.prices', prices) },
        { icon: 'calendar-outline', text: validity(deal) },
        { icon: 'ticket-outline', text: t('tickets.staff.sales', { left, sold, redeemed }) },
      ]}
    >
      {isOpen && (
        <>
          <Button
            compact
            variant="outline"
            label={t('tickets.staff.stop')}
            disabled={stop.disabled}
            onPress={() => setAsking(true)}
          />
          <WriteDialog
            write={stop}
            visible={asking}
            tone="danger"
            icon="pricetag"
            title={t('tickets.staff.stopTitle')}
            text={`${deal.program.name}\n${t('tickets.staff.stopText')}`}
            cancelLabel={t('tickets.staff.keep')}
            confirmLabel={t('tickets.staff.stop')}
            onClose={() => setAsking(false)}
          />
        </>
      )}
    </StripedCard>
  );
}

export function Deals({ restaurant: { programs } }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const online = useOnline();
  const { path, feed } = useDesk();
  const deals = usePagedRead(`${path}/deals`, { feed });
  const [adding, setAdding] = useState(false);
  const hasPrograms = programs.length > 0;

  return (
    <Section title={t('tickets.ticketDeals')}>
      <QueryState query={deals} errorText={errorText(deals.error)}>
        {({ pages: [{ selling }] }) => (
          <>
            {!selling && <Notice tone="warning" text={t('tickets.staff.notSelling')} />}
            {deals.items.length === 0 ? (
              <Text>{t(hasPrograms ? 'tickets.staff.none' : 'tickets.staff.needsProgram')}</Text>
            ) : (
              <Columns>
                {deals.items.map((deal) => (
                  <DealSales key={deal.id} deal={deal} />
                ))}
              </Columns>
            )}
          </>
        )}
      </QueryState>
      {deals.hasNextPage && (
        <Button
          variant="link"
          label={t('tickets.staff.more')}
          busy={deals.isFetchingNextPage}
          onPress={deals.loadMore}
        />
      )}
      <Button
        variant="outline"
        icon="add"
        label={t('tickets.staff.add')}
        disabled={!online || !hasPrograms}
        onPress={() => setAdding(true)}
      />
      {adding && hasPrograms && <DealSheet programs={programs} onClose={() => setAdding(false)} />}
    </Section>
  );
}
