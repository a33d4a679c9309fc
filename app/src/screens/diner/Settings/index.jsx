import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Columns, ListRow, PillStrip, SectionCard } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useSignOut, useUser } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { chooseLanguage } from '../../../services/i18n';
import { tones } from '../../../theme';
import { readableContact } from '../../../utils/contact';
import { DeleteDialog } from './DeleteDialog';
import { Notifications } from './Notifications';
import { Permissions } from './Permissions';
import { styles } from './styles';

// Each in its own language, so that it can be found by someone who cannot read the other.
const LANGUAGES = [
  { value: 'en', label: 'English' },
  { value: 'ko', label: '한국어' },
];

export function SettingsScreen() {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const signOut = useSignOut();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);

  return (
    <Page title={t('settings.title')}>
      <Columns>
        <Notifications user={user} />
        <Permissions />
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
        <SectionCard title={t('profile.account')}>
          <ListRow
            icon="key-outline"
            label={t('profile.contact')}
            detail={readableContact(user.contact)}
          />
          <ListRow
            icon="log-out-outline"
            label={t('profile.signOut')}
            onPress={() => setDialog('signOut')}
          />
          <ListRow
            icon="trash-outline"
            color={tones.danger.text}
            label={t('settings.deleteAccount')}
            onPress={() => setDialog('delete')}
          />
        </SectionCard>
      </Columns>
      <WriteDialog
        write={signOut}
        visible={dialog === 'signOut'}
        icon="log-out-outline"
        title={t('profile.signOutTitle')}
        text={t('profile.signOutText')}
        confirmLabel={t('profile.signOut')}
        onClose={close}
      />
      {dialog === 'delete' && <DeleteDialog user={user} onClose={close} />}
    </Page>
  );
}
