import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow, Notice, SectionCard } from '../../../components';
import { Page } from '../../../navigation/Page';
import { useOwnRestaurant } from '../desk';

export function ManageScreen({ screens }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const restaurant = useOwnRestaurant();

  return (
    <Page title={t('staff.manage.title')} query={restaurant}>
      {({ name, status }) => (
        <>
          {status !== 'live' && (
            <Notice
              tone="warning"
              title={t(`staff.manage.${status}.title`)}
              text={t(`staff.manage.${status}.text`)}
            />
          )}
          <SectionCard title={name}>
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
        </>
      )}
    </Page>
  );
}
