import { useTranslation } from 'react-i18next';

const DAWN = '05:00';

/** Hosts call half past midnight "Friday night", but a slot then is on Saturday. */
export function useSmallHoursHint(times) {
  const { t } = useTranslation();
  return times.some((time) => time < DAWN) ? t('staff.slots.smallHours') : undefined;
}
