import { StackActions, useNavigation } from '@react-navigation/native';
import { koreaDate, toInstant } from '#rules/koreaTime.js';

/** The places that a notification's dialog leads to. Going to one closes it. */
export function useLeave({ restaurantId, start, partySize }, onClose) {
  const navigation = useNavigation();
  function open(screen, params) {
    onClose();
    navigation.dispatch(StackActions.push(screen, params));
  }
  return {
    toBooking: (id) => open('Booking', { id }),
    toOtherTimes: () =>
      open('Book', { id: restaurantId, date: koreaDate(toInstant(start)), partySize }),
  };
}
