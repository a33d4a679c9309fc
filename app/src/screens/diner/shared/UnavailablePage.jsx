import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { Page } from '../../../navigation/Page';

const GonePage = ({ page, ...state }) => (
  <Page title={page}>
    <EmptyState role="alert" {...state} />
  </Page>
);

/** Stands in for the screens of a deleted account. */
export function DepartedPage({ title }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  return (
    <GonePage
      page={title}
      icon="person-outline"
      title={t('profile.departed')}
      text={t('profile.departedText')}
      action={{ label: t('profile.goBack'), onPress: goBack }}
    />
  );
}

/** Stands in for the screens of a hidden restaurant, which old plans and links still lead to. */
export function UnavailablePage({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <GonePage
      page={title}
      icon="storefront-outline"
      title={t('restaurant.notLive')}
      text={t('restaurant.plansStay')}
      action={{
        label: t('restaurant.findAnother'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Search' }),
      }}
    />
  );
}
