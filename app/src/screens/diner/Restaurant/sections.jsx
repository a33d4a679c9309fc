import { useTranslation } from 'react-i18next';
import { koreaDate, weekdayOf } from '#rules/koreaTime.js';
import { ListRow, SectionCard } from '../../../components';
import { useFormat } from '../../../utils/format';
import { RestaurantMap } from '../shared/RestaurantMap';
import { rangesOn } from './openingHours';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

/** Dishes or programs, with their prices. */
export function PriceList({ title, items }) {
  const format = useFormat();
  return (
    <SectionCard title={title}>
      {items.map(({ name, description, priceKrw }, index) => (
        <ListRow key={index} price label={name} detail={description} value={format.won(priceKrw)} />
      ))}
    </SectionCard>
  );
}

export function Details({ restaurant }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { priceBand, tableTypes, valet, corkage, corkageFeeKrw } = restaurant;
  return (
    <SectionCard title={t('restaurant.details')}>
      <ListRow
        icon="wallet-outline"
        label={t('restaurant.priceBand')}
        value={format.priceBand(priceBand)}
      />
      {tableTypes.length > 0 && (
        <ListRow
          icon="restaurant-outline"
          label={t('restaurant.tables')}
          value={tableTypes.map(format.tableType).join(', ')}
        />
      )}
      <ListRow
        icon="car-outline"
        label={t('restaurant.valet')}
        value={t(valet ? 'restaurant.yes' : 'restaurant.no')}
      />
      <ListRow
        icon="wine-outline"
        label={t('restaurant.corkage')}
        value={
          corkage === 'fee' && corkageFeeKrw
            ? format.won(corkageFeeKrw)
            : t(`restaurant.corkagePolicy.${corkage}`)
        }
      />
    </SectionCard>
  );
}

export function Address({ restaurant }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('restaurant.address')}>
      <ListRow icon="location-outline" label={restaurant.address} />
      <RestaurantMap places={[restaurant]} height={170} />
    </SectionCard>
  );
}

export function Hours({ hours, now }) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = weekdayOf(koreaDate(now));
  return (
    <SectionCard title={t('restaurant.hours')}>
      {MONDAY_TO_SUNDAY.map((day) => {
        const weekday = format.weekday(day);
        const ranges = rangesOn(hours, day).map(({ open, close }) => format.timeRange(open, close));
        return (
          <ListRow
            key={day}
            label={day === today ? t('restaurant.today', { weekday }) : weekday}
            value={ranges.join(', ') || t('restaurant.closed')}
          />
        );
      })}
    </SectionCard>
  );
}
