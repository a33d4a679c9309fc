import { useTranslation } from 'react-i18next';
import { Button, Text, TextField } from '../../../components';
import { useNicknameForm, useSignOut } from '../../../hooks';
import { GuestCard, GuestFrame, SubmitButton } from '../frame';

export function NicknameScreen() {
  const { t } = useTranslation();
  const form = useNicknameForm('');
  const signOut = useSignOut({ toast: true });
  return (
    <GuestFrame>
      <GuestCard>
        <Text role="heading" aria-level={2} variant="heading">
          {t('guest.nicknameTitle')}
        </Text>
        <TextField autoFocus {...form.input} />
        <SubmitButton form={form} label={t('guest.continue')} icon="arrow-forward" />
        <Button
          variant="link"
          compact
          label={t('guest.otherAccount')}
          busy={signOut.busy}
          onPress={signOut.run}
        />
      </GuestCard>
    </GuestFrame>
  );
}
