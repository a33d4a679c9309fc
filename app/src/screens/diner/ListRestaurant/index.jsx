import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { restaurantInput } from '#rules/inputs/restaurant.js';
import { Notice } from '../../../components';
import { LeaveGuard, RestaurantBasics, SubmitBar } from '../../../forms';
import { useForm, useUser } from '../../../hooks';
import { Page } from '../../../navigation/Page';

const BLANK = { name: '', cuisine: '', priceBand: '', region: '', address: '', lat: '', lng: '' };

export function ListRestaurantScreen({ navigation }) {
  const { t } = useTranslation();
  const { role } = useUser();
  const form = useForm(restaurantInput, {
    defaultValues: BLANK,
    request: (data) => ({ url: '/restaurants', data }),
  });

  // The Manage tab exists only once the account has come back as staff.
  useEffect(() => {
    if (role === 'staff') navigation.popTo('Tabs', { screen: 'Manage' });
  }, [role, navigation]);

  if (role === 'operator') {
    return (
      <Page title={t('editor.listTitle')}>
        <Notice tone="warning" text={t('errors.operator_cannot_own')} />
      </Page>
    );
  }

  return (
    <Page
      title={t('editor.listTitle')}
      actions={<SubmitBar form={form} fields={Object.keys(BLANK)} label={t('editor.submit')} />}
    >
      <Notice text={t('editor.listIntro')} />
      <RestaurantBasics form={form} />
      <LeaveGuard unsaved={form.dirty && role === 'diner'} />
    </Page>
  );
}
