import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { alertState } from '#rules/alerts.js';
import { hasStarted, seatsParty } from '#rules/slots.js';
import { useBook, useNow, usePlans, usePushPermission, useRead, useWrite } from '../../../hooks';

/** `gone` says that it has been hidden or deleted, whatever copy this phone still has. */
const withGone = (query) => ({ ...query, gone: query.error?.status === 404 });

export const useRestaurant = (id) => withGone(useRead(`/restaurants/${id}`, { offline: true }));

export const usePerson = (id) => withGone(useRead(`/users/${id}`));

/** A dated read as that of one plan: its whole answer, or a `plan` that it lists. */
export const asPlan = (query, plan = query.data) => ({
  ...query,
  data: plan,
  askedAt: query.data?.askedAt,
});

/** One booking or alert. Until it arrives, and offline, the copy in My plans stands in. */
export function usePlan(kind, id) {
  const plans = usePlans();
  const query = useRead(`/${kind}/${id}`, { dated: true });
  const listed = plans.data?.[kind].find((plan) => plan.id === id);
  return query.data || !listed ? asPlan(query) : asPlan(plans, listed);
}

/** How the diner's own plans bear on a restaurant's slots. */
export function useStanding() {
  const { bookings = [], alerts = [] } = usePlans().data ?? {};
  const now = useNow();
  const bookingOf = (slot) =>
    bookings.find(({ slotId, state }) => slotId === slot.id && state === 'confirmed');
  return {
    now,
    bookingOf,
    activeAlerts: alerts.filter((alert) => alertState(alert, now) === 'active'),
    isOpenTo: (partySize) => (slot) =>
      seatsParty(slot, partySize) && !hasStarted(slot, now) && !bookingOf(slot),
  };
}

/** Books, then shows the booking. */
export function useBookAndShow({ onSuccess, ...options } = {}) {
  const navigation = useNavigation();
  return useBook({
    ...options,
    onSuccess(booking) {
      onSuccess?.(booking);
      navigation.navigate('Booking', { id: booking.id });
    },
  });
}

export function useCancelPlan(kind, doneText, { onSuccess, ...options } = {}) {
  return useWrite((id) => ({ url: `/${kind}/${id}/cancel` }), {
    ...options,
    onSuccess() {
      onSuccess?.();
      Toast.show({ type: 'success', text1: doneText });
    },
  });
}

export function useAnnounceAlert() {
  const { t } = useTranslation();
  const refused = usePushPermission() === 'denied';
  return () =>
    Toast.show({ type: 'success', text1: t(refused ? 'alerts.savedQuietly' : 'alerts.saved') });
}
