import { useTranslation } from 'react-i18next';
import { koreaDate } from '#rules/koreaTime.js';
import { discountPercent } from '#rules/tickets.js';
import { useFormat } from './format';

const PURCHASE_LOOKS = {
  pending: { tone: 'warning', icon: 'hourglass' },
  paid: { tone: 'success', icon: 'checkmark-circle' },
  redeemed: { tone: 'info', icon: 'restaurant' },
  refunded: { tone: 'neutral', icon: 'arrow-undo' },
  declined: { tone: 'danger', icon: 'alert-circle' },
};
const OVER = { tone: 'neutral', icon: 'close-circle' };

/** `phase` is a purchase's state or, once that is `expired`, its reason. */
export const purchaseStatus = (phase, t) => ({
  ...(PURCHASE_LOOKS[phase] ?? OVER),
  label: t(`tickets.state.${phase}`),
});

export function dealStatus(deal, t) {
  if (!deal.onSale) return { ...OVER, label: t('tickets.ended') };
  if (deal.stock === 0) return { ...OVER, label: t('tickets.soldOut') };
  const percent = discountPercent(deal);
  const label = percent > 0 ? t('tickets.off', { percent }) : t('tickets.staff.onSale');
  return { tone: 'info', icon: 'pricetag', label };
}

/** Words the days on which a ticket can be used. A day outside this year names its own. */
export function useValidity() {
  const { t } = useTranslation();
  const format = useFormat();
  function day(date) {
    const [year] = date.split('-');
    const isThisYear = koreaDate(Date.now()).startsWith(year);
    return isThisYear ? format.day(date) : t('tickets.dayInYear', { day: format.day(date), year });
  }
  return ({ validFrom, validTo }) =>
    validFrom === validTo
      ? day(validTo)
      : t('tickets.validity', { from: day(validFrom), to: day(validTo) });
}
