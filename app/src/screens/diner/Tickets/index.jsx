import { useTranslation } from 'react-i18next';
import { EmptyState, PillStrip } from '../../../components';
import { useNow, usePagedRead, usePlans } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { DealLink } from '../shared/DealLink';
import { listPlans } from '../shared/planKinds';

export function TicketsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const now = useNow();
  const shown = route.params?.show === 'mine' ? 'mine' : 'deals';
  const show = (view) => navigation.setParams({ show: view });
  const deals = usePagedRead('/deals', { offline: true, enabled: shown === 'deals' });
  const plans = usePlans();

  const views = {
    deals: {
      query: deals,
      list: {
        pages: deals,
        renderItem: ({ item }) => <DealLink deal={item} />,
        empty: (
          <EmptyState
            icon="pricetags-outline"
            title={t('tickets.noDeals')}
            text={t('tickets.noDealsText')}
            action={{ label: t('tickets.refresh'), onPress: () => deals.refetch() }}
          />
        ),
      },
    },
    mine: {
      query: plans,
      list: {
        data: listPlans({ purchases: plans.data?.purchases }, now),
        renderItem: ({ item: { Card, plan } }) => <Card plan={plan} now={now} />,
        empty: (
          <EmptyState
            icon="ticket-outline"
            title={t('tickets.noTickets')}
            text={t('tickets.noTicketsText')}
            action={{ label: t('tickets.browse'), onPress: () => show('deals') }}
          />
        ),
      },
    },
  };

  return (
    <Page
      title={t('tickets.title')}
      toolbar={
        <PillStrip
          label={t('tickets.show')}
          options={Object.keys(views).map((value) => ({ value, label: t(`tickets.${value}`) }))}
          value={shown}
          onChange={show}
        />
      }
      {...views[shown]}
    />
  );
}
