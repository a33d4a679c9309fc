const LOOKS = {
  confirmed: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  visited: { tone: 'info', icon: 'checkmark-done' },
  noShow: { tone: 'danger', icon: 'alert-circle' },
};

export const bookingStatus = ({ state }, t) => ({
  ...LOOKS[state],
  label: t(`plans.bookingState.${state}`),
});
