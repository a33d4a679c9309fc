import { useTranslation } from 'react-i18next';
import { useFormat } from './format';

const LOOKS = {
  waiting: { tone: 'info', icon: 'hourglass' },
  called: { tone: 'success', icon: 'megaphone' },
  seated: { tone: 'info', icon: 'restaurant' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  skipped: { tone: 'warning', icon: 'alert-circle' },
};

/** How diners and hosts alike are told about an entry. */
export function useWaitlistWords() {
  const { t } = useTranslation();
  const format = useFormat();

  function estimate(total) {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    if (hours === 0) return t('waitlist.minutes', { count: minutes });
    return t(minutes ? 'waitlist.hoursAndMinutes' : 'waitlist.hours', { hours, minutes });
  }

  return {
    estimate,
    ahead: (count) => (count === 0 ? t('waitlist.next') : t('waitlist.ahead', { count })),
    seating: (type) => format.tableType(type) ?? t('waitlist.anySeating'),
    status: (state) => ({ ...LOOKS[state], label: t(`waitlist.state.${state}`) }),
  };
}
