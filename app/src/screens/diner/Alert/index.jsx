import { useTranslation } from 'react-i18next';
import { covers } from '#rules/alerts.js';
import { koreaDate, toInstant } from '#rules/koreaTime.js';
import {
  Button,
  Card,
  Columns,
  EmptyState,
  ListRow,
  Notice,
  SectionCard,
} from '../../../components';
import { useSlots } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useFormat } from '../../../utils/format';
import { CancelButton } from '../shared/CancelButton';
import { OpenSlots } from '../shared/OpenSlots';
import { usePlan, useStanding } from '../shared/requests';
import { alertStatus } from '../shared/statuses';
import { useAlertPlan } from '../shared/useAlertPlan';

/** While watching, what is open inside the window; after a lost seat, anything open that day. */
function OtherTables({ alert, lost }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isOpenTo } = useStanding();
  const { restaurantId, slot, partySize } = alert;
  const date = slot ? koreaDate(toInstant(slot.start)) : alert.date;
  const open = useSlots(restaurantId, date)
    .data?.filter(isOpenTo(partySize))
    .filter((other) => lost || covers(alert, other));
  if (!open) return null;
  return (
    <>
      <OpenSlots
        title={t(lost ? 'alerts.alsoOpen' : 'alerts.openNow')}
        slots={open}
        date={date}
        partySize={partySize}
      />
      {lost && open.length === 0 && (
        <Notice text={t('alerts.nothingElse', { party: format.people(partySize) })} />
      )}
    </>
  );
}

function LoadedAlert({ query, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const alert = query.data;
  const { restaurant, slot, partySize } = alert;
  const { phase, step } = useAlertPlan(alert, {
    knownAt: query.askedAt,
    onRenewed: ({ id }) => navigation.setParams({ id }),
  });
  const { tone, icon } = alertStatus(phase, t);
  const lost = phase === 'taken' || phase === 'started';
  const findTable = {
    label: t('alerts.findTable'),
    onPress: () => navigation.navigate('Book', { id: restaurant.id, partySize }),
  };

  return (
    <Page
      title={t('alerts.title')}
      subtitle={restaurant.name}
      query={query}
      actions={
        phase === 'active' ? (
          <CancelButton grow kind="alerts" plan={alert} summary={format.window(alert)} />
        ) : (
          <Button grow {...(step || findTable)} />
        )
      }
    >
      <Columns>
        <Card style={{ padding: 0 }}>
          <EmptyState
            aria-live="polite"
            tone={tone}
            icon={icon}
            title={t(`alerts.headline.${phase}`)}
            text={t(`alerts.explanation.${phase}`)}
          />
        </Card>
        <SectionCard>
          <ListRow
            icon="storefront-outline"
            label={restaurant.name}
            detail={restaurant.region}
            onPress={() => navigation.navigate('Restaurant', { id: restaurant.id })}
          />
          {slot && (
            <ListRow
              icon="flash-outline"
              label={format.seat({ ...slot, partySize })}
              detail={t('alerts.openedAt', { when: format.dayTime(alert.firedAt) })}
            />
          )}
          <ListRow
            icon="notifications-outline"
            label={format.window(alert)}
            detail={t('alerts.window')}
          />
        </SectionCard>
      </Columns>
      {(lost || phase === 'active') && <OtherTables alert={alert} lost={lost} />}
    </Page>
  );
}

export function AlertScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = usePlan('alerts', route.params.id);
  if (!query.data) return <Page title={t('alerts.title')} query={query} />;
  return <LoadedAlert query={query} navigation={navigation} />;
}
