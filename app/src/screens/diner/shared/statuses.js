const ALERT_LOOKS = {
  active: { tone: 'info', icon: 'notifications' },
  free: { tone: 'success', icon: 'flash' },
  taken: { tone: 'warning', icon: 'alert-circle' },
  booked: { tone: 'success', icon: 'checkmark-circle' },
  started: { tone: 'neutral', icon: 'time' },
  expired: { tone: 'neutral', icon: 'hourglass' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

const BOOKING_LOOKS = {
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  visited: { tone: 'info', icon: 'restaurant' },
  noShow: { tone: 'danger', icon: 'alert-circle' },
};

export const alertStatus = (phase, t) => ({
  ...ALERT_LOOKS[phase],
  label: t(`alerts.state.${phase}`),
});

export const bookingStatus = ({ state }, t) => ({
  ...BOOKING_LOOKS[state],
  label: t(`plans.bookingState.${state}`),
});
