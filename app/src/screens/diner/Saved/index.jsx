import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { Page } from '../../../navigation/Page';
import { ListedRestaurant } from '../shared/ListedRestaurant';
import { useSaves } from '../shared/useSaves';

export function SavedScreen({ navigation }) {
  const { t } = useTranslation();
  const saves = useSaves({ staleTime: 0 });
  return (
    <Page
      title={t('saved.title')}
      query={saves}
      list={{
        data: saves.data?.items,
        renderItem: ({ item }) => <ListedRestaurant restaurant={item} />,
        empty: (
          <EmptyState
            icon="bookmark-outline"
            title={t('saved.empty')}
            text={t('saved.emptyText')}
            action={{
              label: t('saved.find'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
            }}
          />
        ),
      }}
    />
  );
}
