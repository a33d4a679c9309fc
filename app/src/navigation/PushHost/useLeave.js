import { StackActions, useNavigation } from '@react-navigation/native';
import { koreaDate, toInstant } from '#rules/koreaTime.js';

/** The places that a notification's dialog leads to. Going to one closes it. */
export function useLeave({ restaurantId, start, partySize, entryId }, onClose) {
  const navigation = useNavigation();
  function open(screen, params) {
    onClose();
    navigation.dispatch(StackActions.push(screen, params));
  }
  return {
    toBooking: (id) => open('Booking', { id }),
    toRestaurant: () => open('Restaurant', { id: restaurantId }),
    toWaitlistTicket() {
      onClose();
      // The diner may well be looking at it already.
      navigation.navigate('WaitlistTicket', { id: entryId });
    },
    toOtherTimes: () =>
      open('Book', { id: restaurantId, date: koreaDate(toInstant(start)), partySize }),
  };
}
