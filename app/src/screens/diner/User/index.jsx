import { useTranslation } from 'react-i18next';
import { useRead } from '../../../hooks';
import { FollowButton } from '../shared/FollowButton';
import { ProfileCard } from '../shared/ProfileCard';
import { ProfilePage } from '../shared/ProfilePage';

export function UserScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useRead(`/users/${id}`);
  const person = query.data;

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
