import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { Page } from '../../../navigation/Page';
import { ScreenMenu } from '../../../navigation/ScreenMenu';
import { useOwnRestaurant } from '../desk';

export function ManageScreen({ screens }) {
  const { t } = useTranslation();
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
          <ScreenMenu title={name} screens={screens} />
        </>
      )}
    </Page>
  );
}
