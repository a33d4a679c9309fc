import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateStrip, EmptyState } from '../../../components';
import { useNow, usePagedRead } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useDay, useDesk, useOwnRestaurant } from '../desk';
import { BookingCard } from './BookingCard';
import { CancelDialog } from './CancelDialog';

export function BookingListScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { path, feed } = useDesk();
  const restaurant = useOwnRestaurant().data;
  const [date, setDate] = useDay();
  const bookings = usePagedRead(`${path}/bookings`, { params: { date, limit: 50 }, feed });
  const [cancelling, setCancelling] = useState(null);

  return (
    <>
      <Page
        title={t('staff.bookings.title')}
        subtitle={restaurant?.name}
        query={bookings}
        toolbar={<DateStrip value={date} onChange={setDate} />}
        list={{
          pages: bookings,
          renderItem: ({ item }) => (
            <BookingCard booking={item} now={now} onCancel={() => setCancelling(item)} />
          ),
          empty: (
            <EmptyState
              icon="people-outline"
              title={t('staff.bookings.empty')}
              text={t('staff.bookings.emptyText')}
            />
          ),
        }}
      />
      {cancelling && <CancelDialog booking={cancelling} onClose={() => setCancelling(null)} />}
    </>
  );
}
