import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RESTAURANT_STATUSES } from '#rules/states.js';
import { EmptyState, PillStrip, QueryState } from '../../../components';
import { useErrorText } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useWorkQueue } from '../shared/requests';
import { RestaurantSearch } from '../shared/RestaurantSearch';
import { Submission } from './Submission';

const HINTS = { pending: 'explanation', live: 'explanation', noMatch: 'searchHint' };

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const [status, setStatus] = useState('pending');
  const [q, setQ] = useState('');
  const query = useWorkQueue('/approvals', { status, q });
  const empty = q ? 'noMatch' : status;

  return (
    <Page
      title={t('operator.approvals.title')}
      // The search field stays while its results load.
      query={{ data: null, dataUpdatedAt: query.dataUpdatedAt, refetch: query.refetch }}
      toolbar={
        <PillStrip
          label={t('operator.approvals.status')}
          options={RESTAURANT_STATUSES.map((value) => ({
            value,
            label: t(`operator.status.${value}`),
          }))}
          value={status}
          onChange={setStatus}
        />
      }
      list={{
        pages: query,
        renderItem: ({ item }) => <Submission restaurant={item} />,
        empty: (
          <QueryState query={query} errorText={errorText(query.error)}>
            {() => (
              <EmptyState
                icon="storefront-outline"
                title={t(`operator.approvals.empty.${empty}`)}
                text={HINTS[empty] && t(`operator.approvals.${HINTS[empty]}`)}
              />
            )}
          </QueryState>
        ),
      }}
    >
      <RestaurantSearch onSearch={setQ} />
    </Page>
  );
}
