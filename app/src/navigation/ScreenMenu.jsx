import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, SectionCard } from '../components';

/** A row for each of a navigator's `screens`, with its icon and the line under its title. */
export function ScreenMenu({ title, screens }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SectionCard title={title}>
      {screens.map((screen) => (
        <ListRow
          key={screen.name}
          icon={screen.icon}
          label={t(screen.titleKey)}
          detail={t(screen.detailKey)}
          onPress={() => navigation.navigate(screen.name)}
        />
      ))}
    </SectionCard>
  );
}
