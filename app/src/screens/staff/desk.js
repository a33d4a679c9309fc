import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Toast from 'react-native-toast-message';
import { deskFeed } from '#rules/feeds.js';
import { date as dateInput } from '#rules/inputs/fields.js';
import { koreaDate } from '#rules/koreaTime.js';
import { useRead, useUser } from '../../hooks';

/** The path of this account's restaurant, and the feed that says when anything in it changes. */
export function useDesk() {
  const { restaurantId } = useUser();
  return { path: `/restaurants/${restaurantId}`, feed: deskFeed(restaurantId) };
}

export function useOwnRestaurant() {
  const { path, feed } = useDesk();
  return useRead(path, { feed, offline: true });
}

/** The Korean day on screen. It lives in the route, so a reload keeps it. */
export function useDay() {
  const navigation = useNavigation();
  const { params } = useRoute();
  // Midnight must not turn the page while a host is still closing the evening.
  const [openedOn] = useState(() => koreaDate(Date.now()));
  const date = dateInput.safeParse(params?.date).data ?? openedOn;
  return [date, (next) => navigation.setParams({ date: next })];
}

const DOUBLE_TAP_MS = 600;

/**
 * The moment after an action, during which its buttons are off. The server answers faster than a
 * double tap ends, and the second tap would land on whatever has taken the first one's place.
 */
export function useRest() {
  const [active, setActive] = useState(false);
  useEffect(() => {
    if (!active) return;
    const timer = setTimeout(() => setActive(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [active]);
  return { active, begin: () => setActive(true) };
}

/** Confirms a change, with how many diners it has just told about a seat. */
export function useAnnounce() {
  const { t } = useTranslation();
  return (done, alerted = 0) => {
    const text1 = alerted > 0 ? `${done} ${t('staff.alerted', { count: alerted })}` : done;
    Toast.show({ type: 'success', text1 });
  };
}
