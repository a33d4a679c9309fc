import { useTranslation } from 'react-i18next';
import { Page } from '../../navigation/Page';
import { ScreenMenu } from '../../navigation/ScreenMenu';
import { ApprovalsScreen } from './Approvals';
import { CollectionScreen } from './Collection';
import { CollectionsScreen } from './Collections';
import { ModerationScreen } from './Moderation';

const queues = [
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    path: 'operator/approvals',
    titleKey: 'operator.approvals.title',
    detailKey: 'operator.approvals.detail',
    icon: 'storefront-outline',
  },
  {
    name: 'Collections',
    component: CollectionsScreen,
    path: 'operator/collections',
    titleKey: 'operator.collections.title',
    detailKey: 'operator.collections.detail',
    icon: 'albums-outline',
  },
  {
    name: 'Moderation',
    component: ModerationScreen,
    path: 'operator/reviews',
    titleKey: 'reviews.moderation.title',
    detailKey: 'reviews.moderation.detail',
    icon: 'chatbubbles-outline',
  },
];

export const operatorScreens = [
  ...queues,
  {
    name: 'Collection',
    component: CollectionScreen,
    path: 'operator/collections/:id',
    titleKey: 'operator.collections.edit',
  },
];

function OperatorTab() {
  const { t } = useTranslation();
  return (
    <Page title={t('operator.title')}>
      <ScreenMenu screens={queues} />
    </Page>
  );
}

export const operatorTabs = [
  {
    name: 'Operator',
    component: OperatorTab,
    path: 'operator',
    titleKey: 'operator.title',
    icon: 'shield-checkmark',
  },
];
