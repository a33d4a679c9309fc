import { useTranslation } from 'react-i18next';
import { COLLECTION_LIMITS } from '#rules/restaurants.js';
import { PURPOSES } from '#rules/vocabulary.js';
import { Button, EmptyState, Notice, StripedCard } from '../../../components';
import { Page } from '../../../navigation/Page';
import { useFormat } from '../../../utils/format';
import { useAllCollections } from '../shared/requests';

function CollectionCard({ collection: { title, purpose, restaurants }, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const count = restaurants.filter(({ status }) => status === 'live').length;
  const status =
    count > 0
      ? { tone: 'success', icon: 'home', label: t('operator.collections.onHome') }
      : { tone: 'neutral', icon: 'eye-off', label: t('operator.collections.notShown') };
  const rows = [
    { icon: 'heart-outline', text: format.term(PURPOSES, purpose) },
    { icon: 'restaurant-outline', text: t('operator.collections.live', { count }) },
  ];
  return <StripedCard title={title} status={status} rows={rows} onPress={onPress} />;
}

export function CollectionsScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useAllCollections();
  const collections = query.data?.items ?? [];
  const full = collections.length >= COLLECTION_LIMITS.collections;
  const open = (id) => navigation.navigate('Collection', { id });

  return (
    <Page
      title={t('operator.collections.title')}
      query={query}
      actions={
        <Button
          grow
          icon="add"
          label={t('operator.collections.add')}
          disabled={full}
          onPress={() => open('new')}
        />
      }
      list={{
        data: collections,
        renderItem: ({ item }) => (
          <CollectionCard collection={item} onPress={() => open(item.id)} />
        ),
        empty: (
          <EmptyState
            icon="albums-outline"
            title={t('operator.collections.empty')}
            text={t('operator.collections.emptyText')}
          />
        ),
      }}
    >
      {full && <Notice text={t('errors.collection_limit')} />}
    </Page>
  );
}
