import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, PillStrip } from '../../../components';
import { useNow, usePlans } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { listPlans, PLAN_KINDS } from '../shared/planKinds';

const FILTERS = ['all', ...Object.keys(PLAN_KINDS)];

export function PlansScreen({ navigation }) {
  const { t } = useTranslation();
  const plans = usePlans();
  const now = useNow();
  const [filter, setFilter] = useState('all');
  const browse = { label: t('plans.browse'), onPress: () => navigation.navigate('Home') };
  const seeDeals = {
    label: t('tickets.browse'),
    onPress: () => navigation.navigate('Tickets', { show: undefined }),
  };

  return (
    <Page
      title={t('plans.title')}
      query={plans}
      toolbar={
        <PillStrip
          label={t('plans.filter')}
          options={FILTERS.map((value) => ({ value, label: t(`plans.kinds.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      }
      list={{
        data: listPlans(plans.data, now).filter(({ kind }) => filter === 'all' || filter === kind),
        renderItem: ({ item: { Card, plan } }) => (
          <Card plan={plan} now={now} knownAt={plans.data.askedAt} />
        ),
        empty: (
          <EmptyState
            icon="calendar-outline"
            title={t(`plans.empty.${filter}`)}
            text={t('plans.emptyText', { context: filter })}
            action={filter === 'purchases' ? seeDeals : browse}
          />
        ),
      }}
    />
  );
}
