import { useTranslation } from 'react-i18next';
import { EmptyState, Loading, Notice } from '../../../components';
import { useErrorText } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { contactsPermission } from '../../../services/contacts';
import { systemSettings } from '../../../services/systemSettings';
import { PersonRow } from '../shared/PersonRow';
import { usePermissionState } from '../shared/usePermissionState';
import { useFriends } from './requests';

function Friends() {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const query = useFriends();
  return (
    <Page
      title={t('friends.title')}
      query={query}
      list={{
        data: query.data?.items,
        renderItem: ({ item }) => <PersonRow person={item} />,
        empty: (
          <EmptyState
            icon="people-outline"
            title={t('friends.none')}
            text={t('friends.noneHint')}
          />
        ),
      }}
    >
      <Notice icon="lock-closed" text={t('friends.privacy')} />
      {query.error && <Notice tone="warning" text={errorText(query.error)} />}
    </Page>
  );
}

export function FindFriendsScreen() {
  const { t } = useTranslation();
  const { state, request } = usePermissionState(contactsPermission);
  if (state === 'granted') return <Friends />;

  const actions = {
    undetermined: { label: t('settings.continue'), variant: 'primary', onPress: request },
    denied: { label: t('settings.openSystem'), onPress: systemSettings.open },
  };
  return (
    <Page title={t('friends.title')}>
      {state ? (
        <EmptyState
          icon="people-outline"
          title={t(`friends.${state}.title`)}
          text={t(`friends.${state}.text`)}
          action={actions[state]}
        />
      ) : (
        <Loading />
      )}
    </Page>
  );
}
