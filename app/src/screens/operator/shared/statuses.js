const LOOKS = {
  pending: { tone: 'warning', icon: 'hourglass' },
  live: { tone: 'success', icon: 'checkmark-circle' },
  hidden: { tone: 'neutral', icon: 'eye-off' },
};

export const statusOf = (t, status) => ({
  ...LOOKS[status],
  label: t(`operator.status.${status}`),
});
