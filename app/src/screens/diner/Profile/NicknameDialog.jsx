import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { TextField } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useNicknameForm } from '../../../hooks';

export function NicknameDialog({ nickname, onClose }) {
  const { t } = useTranslation();
  const form = useNicknameForm(nickname, () => {
    Toast.show({ type: 'success', text1: t('profile.saved') });
    onClose();
  });
  return (
    <WriteDialog
      write={form}
      icon={null}
      title={t('profile.editNickname')}
      confirmLabel={t('common.save')}
      onConfirm={form.submit}
      onClose={onClose}
    >
      <TextField {...form.input} />
    </WriteDialog>
  );
}
