import { useTranslation } from 'react-i18next';
import { EmptyState, PillStrip } from '../../../components';
import { usePagedRead, useUser } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { PersonRow } from '../shared/PersonRow';
import { usePerson } from '../shared/requests';
import { DepartedPage } from '../shared/UnavailablePage';

const LISTS = ['followers', 'following'];

export function FollowsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const list = LISTS.includes(route.params.list) ? route.params.list : LISTS[0];
  const own = id === useUser()?.id;
  const owner = usePerson(id);
  const query = usePagedRead(`/users/${id}/${list}`);
  const nextStep = own && {
    text: t(`profile.empty.${list}Hint`),
    action: { label: t('friends.title'), onPress: () => navigation.navigate('FindFriends') },
  };

  if (owner.gone) return <DepartedPage title={t(`profile.${list}`)} />;
  return (
    <Page
      title={t(`profile.${list}`)}
      subtitle={owner.data?.nickname}
      query={query}
      toolbar={
        <PillStrip
          label={t('profile.followsTitle')}
          options={LISTS.map((value) => ({ value, label: t(`profile.${value}`) }))}
          value={list}
          onChange={(value) => navigation.setParams({ list: value })}
        />
      }
      list={{
        pages: query,
        renderItem: ({ item }) => <PersonRow person={item} />,
        empty: (
          <EmptyState icon="people-outline" title={t(`profile.empty.${list}`)} {...nextStep} />
        ),
      }}
    />
  );
}
