import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../components';
import { acceptPush, declinePush } from '../../services/push/permission';

/** The system asks only once, so the reason comes first and "Not now" leaves that chance unspent. */
export function PermissionDialog() {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      tone="info"
      icon="notifications"
      title={t('push.permission.title')}
      text={t('push.permission.text')}
      confirmLabel={t('push.permission.accept')}
      onConfirm={acceptPush}
      onClose={declinePush}
    />
  );
}
