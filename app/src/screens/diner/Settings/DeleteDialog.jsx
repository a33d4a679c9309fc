import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { Icon, Notice, Row, Text } from '../../../components';
import { WriteDialog } from '../../../forms';
import { useWrite } from '../../../hooks';
import { endSession } from '../../../services/session';
import { styles } from './styles';

const OUTCOMES = {
  plans: 'calendar-outline',
  tickets: 'pricetags-outline',
  reviews: 'star-outline',
  personal: 'person-outline',
};

export function DeleteDialog({ user, onClose }) {
  const { t } = useTranslation();
  const write = useWrite(() => ({ method: 'delete', url: '/me' }), {
    async onSuccess() {
      await endSession();
      Toast.show({ type: 'success', text1: t('settings.deletion.done') });
    },
  });

  return (
    <WriteDialog
      write={write}
      tone="danger"
      icon="trash-outline"
      title={t('settings.deletion.title')}
      text={t('settings.deletion.final')}
      confirmLabel={t('settings.deleteAccount')}
      cancelLabel={t('settings.deletion.keep')}
      onClose={onClose}
    >
      {user.restaurantId && <Notice tone="warning" text={t('settings.deletion.restaurant')} />}
      {Object.entries(OUTCOMES).map(([outcome, icon]) => (
        <Row key={outcome}>
          <Icon name={icon} />
          <Text style={styles.outcome}>{t(`settings.deletion.${outcome}`)}</Text>
        </Row>
      ))}
    </WriteDialog>
  );
}
