import { useTranslation } from 'react-i18next';
import { FollowButton } from '../shared/FollowButton';
import { ProfileCard } from '../shared/ProfileCard';
import { ProfilePage } from '../shared/ProfilePage';
import { usePerson } from '../shared/requests';
import { DepartedPage } from '../shared/UnavailablePage';

export function UserScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = usePerson(id);
  const person = query.data;
  if (query.gone) return <DepartedPage title={t('profile.userTitle')} />;

  return (
    <ProfilePage id={id} query={query} title={t('profile.userTitle')}>
      {person && (
        <ProfileCard person={person}>
          <FollowButton compact person={person} style={{ alignSelf: 'flex-start' }} />
        </ProfileCard>
      )}
    </ProfilePage>
  );
}
