import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { windowOf } from '#rules/alerts.js';
import { useSeat, useWatchAgain } from '../../../hooks';
import { useFormat } from '../../../utils/format';
import { alertPhase } from './alertPhase';
import { useAnnounceAlert, useBookAndShow, useStanding } from './requests';

const WATCHED = ['restaurantId', 'date', 'partySize', 'timeFrom', 'timeTo', 'tableType'];

/** An alert as it stands now, and the props of the one button that moves it on, if any. */
export function useAlertPlan(alert, { knownAt, onLost, onRenewed }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { now, activeAlerts, bookingOf } = useStanding();
  const booking = alert.slot && bookingOf(alert.slot);
  const { seat } = useSeat(alert, knownAt);
  const announce = useAnnounceAlert();
  const book = useBookAndShow({
    toast: true,
    onError: ({ status }) => status === 409 && onLost?.(),
  });
  const renew = useWatchAgain({
    toast: true,
    onSuccess(renewed) {
      announce();
      onRenewed?.(renewed);
    },
  });
  const phase = alertPhase(alert, booking ? 'booked' : seat, now);
  const successor = activeAlerts.find((other) => WATCHED.every((key) => other[key] === alert[key]));
  const writing = ({ busy, disabled, run }, input) => ({
    busy,
    disabled,
    onPress: () => run(input),
  });
  const opening = (screen, { id }) => ({
    variant: 'outline',
    onPress: () => navigation.navigate(screen, { id }),
  });

  function nextStep() {
    if (phase === 'active') return null;
    if (phase === 'booked') {
      return booking && { label: t('book.viewBooking'), ...opening('Booking', booking) };
    }
    if (phase === 'free') {
      return {
        label: t('book.bookAt', { time: format.time(alert.slot.start) }),
        icon: 'checkmark-circle',
        ...writing(book, { slotId: alert.slot.id, partySize: alert.partySize }),
      };
    }
    if (successor) return { label: t('book.viewAlert'), ...opening('Alert', successor) };
    if (windowOf(alert).windowEnd < now) return null;
    return { label: t('alerts.again'), icon: 'notifications', ...writing(renew, alert.id) };
  }

  return { phase, step: nextStep() };
}
