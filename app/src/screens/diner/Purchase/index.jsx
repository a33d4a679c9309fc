import { useTranslation } from 'react-i18next';
import { isNotYetValid, spacedCode } from '#rules/tickets.js';
import { Button, FigureBanner, ListRow, Notice, StatusPill, Text } from '../../../components';
import { useNow, useOnline } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { openCheckout } from '../../../services/checkout';
import { useFormat } from '../../../utils/format';
import { purchaseStatus } from '../../../utils/tickets';
import { EndPurchaseButton } from '../shared/EndPurchaseButton';
import { isOutstanding, purchasePhase } from '../shared/purchasePhase';
import { TicketFacts } from '../shared/TicketFacts';
import { usePurchase } from './usePurchase';

/** The code while it can be used, and otherwise what happened. */
function Headline({ purchase, phase, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { code, validFrom, holdEndsAt, endedAt, amountKrw } = purchase;

  if (phase === 'paid') {
    const caption = isNotYetValid(purchase, now)
      ? t('tickets.useFrom', { day: format.day(validFrom) })
      : t('tickets.showCode');
    // With an icon beside it, the code would break in two on a small phone.
    return <FigureBanner label={t('tickets.code')} figure={spacedCode(code)} caption={caption} />;
  }
  const { tone, icon } = purchaseStatus(phase, t);
  const text = t(phase === 'pending' ? 'tickets.waiting' : `tickets.outcome.${phase}`, {
    time: format.time(holdEndsAt),
    when: endedAt && format.dayTime(endedAt),
    price: format.won(amountKrw),
  });
  return <Notice tone={tone} icon={icon} text={text} />;
}

export function PurchaseScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const online = useOnline();
  const query = usePurchase(route.params.id);
  const purchase = query.data;
  if (!purchase) return <Page title={t('tickets.purchaseTitle')} query={query} />;

  const phase = purchasePhase(purchase, now);
  const nextStep = {
    pending: {
      label: t('tickets.openCheckout'),
      disabled: !online,
      onPress: () => openCheckout(purchase),
    },
    paid: {
      label: t('tickets.book'),
      disabled: !online,
      onPress: () => navigation.navigate('Book', { id: purchase.restaurantId }),
    },
  }[phase] ?? {
    label: t('tickets.viewDeal'),
    onPress: () => navigation.popTo('Deal', { id: purchase.dealId }),
  };

  return (
    <Page
      title={t('tickets.purchaseTitle')}
      subtitle={purchase.restaurant.name}
      query={query}
      actions={
        <>
          {isOutstanding(phase) && <EndPurchaseButton grow purchase={purchase} />}
          <Button grow {...nextStep} />
        </>
      }
    >
      <Headline purchase={purchase} phase={phase} now={now} />
      <TicketFacts offer={purchase}>
        <ListRow icon="receipt-outline" label={t('plans.status')}>
          <StatusPill {...purchaseStatus(phase, t)} />
        </ListRow>
        <ListRow
          price
          icon="restaurant-outline"
          label={purchase.program.name}
          detail={t('tickets.was', { price: format.won(purchase.originalKrw) })}
          value={format.won(purchase.amountKrw)}
        />
      </TicketFacts>
      {isOutstanding(phase) && <Text variant="caption">{t('tickets.terms')}</Text>}
    </Page>
  );
}
