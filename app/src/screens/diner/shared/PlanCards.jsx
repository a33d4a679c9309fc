import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { windowOf } from '#rules/alerts.js';
import { dinerMayCancel } from '#rules/bookings.js';
import { Button, StripedCard } from '../../../components';
import { bookingStatus } from '../../../utils/bookingStatus';
import { useFormat } from '../../../utils/format';
import { CancelButton } from './CancelButton';
import { ReviewButton } from '../../shared/ReviewButton';
import { alertStatus } from './statuses';
import { useAlertPlan } from './useAlertPlan';

// A `brief` card, as on Home, leaves out all but what is urgent.

export function BookingCard({ plan: booking, now, brief }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const summary = format.seat(booking);

  function button() {
    if (booking.state === 'visited') return <ReviewButton compact bookingId={booking.id} />;
    if (!dinerMayCancel(booking, now)) return null;
    return <CancelButton compact kind="bookings" plan={booking} summary={summary} />;
  }

  return (
    <StripedCard
      title={booking.restaurant.name}
      tone={booking.state === 'confirmed' ? 'info' : undefined}
      status={bookingStatus(booking, t)}
      rows={[
        { icon: 'calendar-outline', text: summary },
        booking.cancelledBy === 'restaurant' && {
          icon: 'information-circle-outline',
          text: t('plans.cancelledByRestaurant'),
        },
      ]}
      onPress={() => navigation.navigate('Booking', { id: booking.id })}
    >
      {!brief && button()}
    </StripedCard>
  );
}

export function AlertCard({ plan: alert, knownAt, brief }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const open = () => navigation.navigate('Alert', { id: alert.id });
  const { phase, step } = useAlertPlan(alert, {
    knownAt,
    onLost: open,
    onRenewed: ({ id, openSlots }) => openSlots.length > 0 && navigation.navigate('Alert', { id }),
  });
  const free = phase === 'free';
  const summary = free
    ? format.seat({ ...alert.slot, partySize: alert.partySize })
    : format.window(alert);

  function buttons() {
    if (free) return <Button grow {...step} />;
    if (brief) return null;
    if (phase === 'active')
      return <CancelButton compact kind="alerts" plan={alert} summary={summary} />;
    return step && <Button compact {...step} variant="outline" icon={undefined} />;
  }

  return (
    <StripedCard
      title={alert.restaurant.name}
      status={alertStatus(phase, t)}
      rows={[
        { icon: 'calendar-outline', text: summary },
        !brief &&
          phase === 'active' && {
            icon: 'hourglass-outline',
            text: t('alerts.ends', { when: format.dayTime(windowOf(alert).windowEnd) }),
          },
        alert.firedAt && {
          icon: 'time-outline',
          text: t(free ? 'alerts.stillFree' : 'alerts.openedAt', {
            when: format.dayTime(alert.firedAt),
          }),
        },
      ]}
      onPress={open}
    >
      {buttons()}
    </StripedCard>
  );
}
