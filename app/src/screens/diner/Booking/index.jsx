import { useTranslation } from 'react-i18next';
import { covers } from '#rules/alerts.js';
import { dinerMayCancel } from '#rules/bookings.js';
import {
  Button,
  FigureBanner,
  ListRow,
  Notice,
  SectionCard,
  StatusPill,
  Text,
} from '../../../components';
import { Page } from '../../../navigation/Page';
import { bookingStatus } from '../../../utils/bookingStatus';
import { dotted, useFormat } from '../../../utils/format';
import { CancelButton } from '../shared/CancelButton';
import { useCancelPlan, usePlan, useStanding } from '../shared/requests';
import { ReviewButton } from '../../shared/ReviewButton';

function EndAlertOffer({ alert }) {
  const { t } = useTranslation();
  const format = useFormat();
  const end = useCancelPlan('alerts', t('alerts.cancelled'), { toast: true });
  const window = format.timeRange(alert.timeFrom, alert.timeTo);
  return (
    <Notice icon="notifications" text={t('plans.stillWatching', { window })}>
      <Button
        variant="outline"
        label={t('plans.endAlert')}
        busy={end.busy}
        disabled={end.disabled}
        onPress={() => end.run(alert.id)}
      />
    </Notice>
  );
}

export function BookingScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, activeAlerts } = useStanding();
  const query = usePlan('bookings', route.params.id);
  const booking = query.data;
  if (!booking) return <Page title={t('plans.booking')} query={query} />;

  const { restaurant, start, partySize } = booking;
  const status = bookingStatus(booking, t);
  const cancellable = dinerMayCancel(booking, now);
  const visited = booking.state === 'visited';
  const needless = cancellable ? activeAlerts.filter((alert) => covers(alert, booking)) : [];

  return (
    <Page
      title={t('plans.booking')}
      subtitle={restaurant.name}
      query={query}
      actions={
        cancellable ? (
          <CancelButton grow kind="bookings" plan={booking} summary={format.seat(booking)} />
        ) : (
          <>
            <Button
              grow
              variant={visited ? 'outline' : 'primary'}
              label={t('plans.bookAgain')}
              onPress={() => navigation.navigate('Book', { id: restaurant.id, partySize })}
            />
            {visited && <ReviewButton grow bookingId={booking.id} />}
          </>
        )
      }
    >
      <FigureBanner
        label={format.day(start)}
        figure={format.time(start)}
        caption={dotted(booking.state !== 'confirmed' && status.label, restaurant.name)}
        icon={status.icon}
      />
      {booking.cancelledBy === 'restaurant' && (
        <Notice tone="warning" text={t('plans.cancelledByRestaurant')} />
      )}
      {needless.map((alert) => (
        <EndAlertOffer key={alert.id} alert={alert} />
      ))}
      <SectionCard>
        <ListRow icon="receipt-outline" label={t('plans.status')}>
          <StatusPill {...status} />
        </ListRow>
        <ListRow
          icon="people-outline"
          label={t('book.partySize')}
          value={format.people(partySize)}
        />
        <ListRow
          icon="restaurant-outline"
          label={t('alerts.tableType')}
          value={format.tableType(booking.tableType)}
        />
        <ListRow
          icon="location-outline"
          label={t('plans.viewRestaurant')}
          detail={restaurant.address}
          onPress={() => navigation.navigate('Restaurant', { id: restaurant.id })}
        />
      </SectionCard>
      {cancellable && (
        <Text variant="caption">
          {t('plans.cancelUntil', { day: format.day(start), time: format.time(start) })}
        </Text>
      )}
    </Page>
  );
}
