import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Columns,
  ConfirmDialog,
  ListRow,
  PillStrip,
  SectionCard,
} from '../../../components';
import { useSignOut, useUser } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { chooseLanguage } from '../../../services/i18n';
import { readableContact } from '../../../utils/contact';
import { NicknameDialog } from './NicknameDialog';
import { styles } from './styles';

// Each in its own language, so that it can be found by someone who cannot read the other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
];

export function ProfileScreen() {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <Page title={t('profile.title')}>
      <Columns>
        <SectionCard title={t('profile.account')}>
          <ListRow
            icon="person-outline"
            label={t('profile.nickname')}
            value={user.nickname}
            onPress={() => setDialog('nickname')}
          />
          <ListRow
            icon="key-outline"
            label={t('profile.contact')}
            detail={readableContact(user.contact)}
          />
        </SectionCard>
        <SectionCard title={t('profile.language')}>
          <View style={styles.languages}>
            <PillStrip
              label={t('profile.language')}
              options={LANGUAGES}
              value={i18n.language}
              onChange={chooseLanguage}
            />
          </View>
        </SectionCard>
        <Button
          variant="outline"
          icon="log-out-outline"
          label={t('profile.signOut')}
          onPress={() => setDialog('signOut')}
        />
      </Columns>
      {dialog === 'nickname' && <NicknameDialog nickname={user.nickname} onClose={close} />}
      <ConfirmDialog
        visible={dialog === 'signOut'}
        icon="log-out-outline"
        title={t('profile.signOutTitle')}
        text={t('profile.signOutText')}
        confirmLabel={t('profile.signOut')}
        busy={signOut.busy}
        onConfirm={signOut.run}
        onClose={close}
      />
    </Page>
  );
}
