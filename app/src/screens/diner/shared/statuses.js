const ALERT_LOOKS = {
  active: { tone: 'info', icon: 'notifications' },
  free: { tone: 'success', icon: 'flash' },
  taken: { tone: 'warning', icon: 'alert-circle' },
  booked: { tone: 'success', icon: 'checkmark-circle' },
  started: { tone: 'neutral', icon: 'time' },
  expired: { tone: 'neutral', icon: 'hourglass' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

export const alertStatus = (phase, t) => ({
  ...ALERT_LOOKS[phase],
  label: t(`alerts.state.${phase}`),
});
