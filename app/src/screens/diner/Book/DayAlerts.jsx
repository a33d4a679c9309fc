import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionCard } from '../../../components';
import { useFormat } from '../../../utils/format';

/** The diner's alerts for the day that no tile of the grid stands for. */
export function DayAlerts({ alerts }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  if (alerts.length === 0) return null;
  return (
    <SectionCard>
      {alerts.map((alert) => (
        <ListRow
          key={alert.id}
          icon="notifications"
          label={t('alerts.headline.active')}
          detail={format.window(alert)}
          onPress={() => navigation.navigate('Alert', { id: alert.id })}
        />
      ))}
    </SectionCard>
  );
}
