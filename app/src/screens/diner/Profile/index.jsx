import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Columns, IconButton, ListRow, Row, SectionCard } from '../../../components';
import { useRead, useUser } from '../../../hooks';
import { ProfileCard } from '../shared/ProfileCard';
import { ProfilePage } from '../shared/ProfilePage';
import { AvatarDialog } from './AvatarDialog';
import { NicknameDialog } from './NicknameDialog';

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  // Only the counts wait for this, so Saved and Settings can be reached offline.
  const profile = useRead(`/users/${user.id}`, { offline: true }).data;
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const open = (screen) => () => navigation.navigate(screen);

  return (
    <>
      <ProfilePage
        id={user.id}
        emptyHint={t('profile.noReviewsHint')}
        headerAction={
          <IconButton
            frosted
            icon="settings-outline"
            label={t('settings.title')}
            onPress={open('Settings')}
          />
        }
      >
        <Columns>
          <ProfileCard person={{ ...profile, ...user }}>
            <Row wrap>
              <Button
                compact
                variant="outline"
                label={t('profile.photo')}
                aria-label={t('profile.changePhoto')}
                icon="camera-outline"
                onPress={() => setDialog('avatar')}
              />
              <Button
                compact
                variant="outline"
                label={t('profile.nickname')}
                aria-label={t('profile.editNickname')}
                icon="pencil-outline"
                onPress={() => setDialog('nickname')}
              />
            </Row>
          </ProfileCard>
          <SectionCard>
            <ListRow icon="bookmark-outline" label={t('saved.title')} onPress={open('Saved')} />
            <ListRow
              icon="people-outline"
              label={t('friends.title')}
              onPress={open('FindFriends')}
            />
            {user.role === 'diner' && (
              <ListRow
                icon="storefront-outline"
                label={t('editor.listTitle')}
                onPress={open('ListRestaurant')}
              />
            )}
          </SectionCard>
        </Columns>
      </ProfilePage>
      {dialog === 'nickname' && <NicknameDialog nickname={user.nickname} onClose={close} />}
      {dialog === 'avatar' && <AvatarDialog avatarUrl={user.avatarUrl} onClose={close} />}
    </>
  );
}
