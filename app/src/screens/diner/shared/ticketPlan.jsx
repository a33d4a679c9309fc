import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { koreaInstant, toInstant } from '#rules/koreaTime.js';
import { spacedCode } from '#rules/tickets.js';
import { Button, StripedCard } from '../../../components';
import { useOnline } from '../../../hooks';
import { openCheckout } from '../../../services/checkout';
import { dotted, useFormat } from '../../../utils/format';
import { purchaseStatus, useValidity } from '../../../utils/tickets';
import { EndPurchaseButton } from './EndPurchaseButton';
import { isOutstanding, purchasePhase } from './purchasePhase';
import { CURRENT, ENDED, URGENT } from './ranks';

function TicketCard({ plan: purchase, now, brief }) {
  const { t } = useTranslation();
  const format = useFormat();
  const validity = useValidity();
  const navigation = useNavigation();
  const online = useOnline();
  const phase = purchasePhase(purchase, now);
  const open = () => navigation.navigate('Purchase', { id: purchase.id });

  function pay() {
    open();
    openCheckout(purchase);
  }

  return (
    <StripedCard
      title={purchase.restaurant.name}
      tone={phase === 'paid' ? 'info' : undefined}
      status={purchaseStatus(phase, t)}
      rows={[
        {
          icon: 'pricetag-outline',
          text: dotted(purchase.program.name, !brief && format.won(purchase.amountKrw)),
        },
        purchase.code && { icon: 'calendar-outline', text: validity(purchase) },
        phase === 'paid' &&
          !brief && {
            icon: 'barcode-outline',
            text: t('tickets.codeIs', { code: spacedCode(purchase.code) }),
          },
        phase === 'pending' && {
          icon: 'hourglass-outline',
          text: t('tickets.heldUntil', { time: format.time(purchase.holdEndsAt) }),
        },
      ]}
      onPress={open}
    >
      {!brief && isOutstanding(phase) && (
        <>
          <EndPurchaseButton compact purchase={purchase} />
          {phase === 'pending' && (
            <Button compact label={t('tickets.continuePayment')} disabled={!online} onPress={pay} />
          )}
        </>
      )}
    </StripedCard>
  );
}

const RANKS = { pending: URGENT, paid: CURRENT };

export const ticketPlan = {
  Card: TicketCard,
  at: ({ state, validTo, endedAt, holdEndsAt }) =>
    state === 'pending' || endedAt
      ? toInstant(endedAt ?? holdEndsAt)
      : koreaInstant(validTo, '23:59'),
  rank: (purchase, now) => RANKS[purchasePhase(purchase, now)] ?? ENDED,
};
