import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { ConfirmDialog, TextField } from '../../../components';
import { useNicknameForm } from '../../../hooks';

export function NicknameDialog({ nickname, onClose }) {
  const { t } = useTranslation();
  const form = useNicknameForm(nickname, () => {
    Toast.show({ type: 'success', text1: t('profile.saved') });
    onClose();
  });
  return (
    <ConfirmDialog
      icon={null}
      title={t('profile.editNickname')}
      confirmLabel={t('common.save')}
      cancelLabel={t('common.cancel')}
      busy={form.busy}
      disabled={form.disabled}
      error={form.errorText}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <TextField {...form.input} />
    </ConfirmDialog>
  );
}
