import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isNotYetValid } from '#rules/tickets.js';
import {
  Button,
  Columns,
  DealPrices,
  ListRow,
  Notice,
  Picture,
  Row,
  Stack,
  StatusPill,
  Text,
} from '../../../components';
import { useNow, usePlans, useRead, useWrite } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { openCheckout } from '../../../services/checkout';
import { haptics } from '../../../services/haptics';
import { photoUrl } from '../../../services/server';
import { useFormat } from '../../../utils/format';
import { dealStatus } from '../../../utils/tickets';
import { purchasePhase } from '../shared/purchasePhase';
import { TicketFacts } from '../shared/TicketFacts';
import { styles } from './styles';

function Offer({ deal }) {
  const { t } = useTranslation();
  const { name, description } = deal.program;
  return (
    <View style={styles.card}>
      <Picture uri={photoUrl(deal.restaurant.photo)} style={styles.picture} />
      <Stack gap={6} style={styles.words}>
        <Text variant="heading">{name}</Text>
        {description ? <Text>{description}</Text> : null}
        <Row between wrap>
          <DealPrices deal={deal} variant="heading" />
          <StatusPill {...dealStatus(deal, t)} />
        </Row>
      </Stack>
    </View>
  );
}

export function DealScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const { id } = route.params;
  const query = useRead(`/deals/${id}`, { offline: true });
  // The diner may be holding the last ticket, and must not read that as "Sold out".
  const held = usePlans().data?.purchases.find(
    (purchase) => purchase.dealId === id && purchasePhase(purchase, now) === 'pending',
  );
  const buy = useWrite(() => ({ url: '/purchases', data: { dealId: id } }), {
    onSuccess(purchase) {
      openCheckout(purchase);
      navigation.navigate('Purchase', { id: purchase.id });
    },
    onError: () => haptics.warning(),
  });
  const deal = query.data;
  if (!deal) return <Page title={t('tickets.dealTitle')} query={query} />;

  const available = deal.onSale && (deal.stock > 0 || Boolean(held));
  const buyLabel = held
    ? t('tickets.continuePayment')
    : t('tickets.buy', { price: format.won(deal.priceKrw) });

  return (
    <Page
      title={t('tickets.dealTitle')}
      subtitle={deal.restaurant.name}
      query={query}
      actions={
        <Button
          grow
          deliberate
          icon={available ? 'card' : undefined}
          label={available ? buyLabel : dealStatus(deal, t).label}
          busy={buy.busy}
          disabled={buy.disabled || !available}
          onPress={() => buy.run()}
        />
      }
    >
      {buy.errorText ? <Notice tone="danger" text={buy.errorText} /> : null}
      {held && available && (
        <Notice
          icon="hourglass"
          text={t('tickets.holding', { time: format.time(held.holdEndsAt) })}
        />
      )}
      <Columns>
        <Offer deal={deal} />
        <Stack>
          {available && isNotYetValid(deal, now) && (
            <Notice text={t('tickets.notYet', { day: format.day(deal.validFrom) })} />
          )}
          <TicketFacts offer={deal}>
            {deal.onSale && (
              <ListRow
                icon="ticket-outline"
                label={t('tickets.left')}
                value={format.number(deal.stock)}
              />
            )}
          </TicketFacts>
          <Text variant="caption">{t('tickets.terms')}</Text>
        </Stack>
      </Columns>
    </Page>
  );
}
