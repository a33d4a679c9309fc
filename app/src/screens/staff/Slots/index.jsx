import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { koreaDate } from '#rules/koreaTime.js';
import { Button, DateStrip, EmptyState } from '../../../components';
import { useNow, useOnline, useRead } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { useDay, useDesk, useOwnRestaurant } from '../desk';
import { CapacitySheet } from './CapacitySheet';
import { BlockDialog, DayBlock } from './DayBlock';
import { DeleteDialog } from './DeleteDialog';
import { OneOffSheet } from './OneOffSheet';
import { RecurringSheet } from './RecurringSheet';
import { SlotCard } from './SlotCard';

export function SlotsScreen() {
  const { t } = useTranslation();
  const online = useOnline();
  const now = useNow();
  const { path, feed } = useDesk();
  const restaurant = useOwnRestaurant().data;
  const [date, setDate] = useDay();
  const schedule = useRead(`${path}/schedule`, { params: { date }, feed });
  const [task, setTask] = useState(null);

  const today = koreaDate(now);
  const past = date < today;
  const day = schedule.data;
  // Looked up afresh, so an open sheet follows the bookings that arrive meanwhile.
  const slot = day?.items.find(({ id }) => id === task?.slotId);
  const close = () => setTask(null);
  const adding = { tableType: restaurant?.tableTypes[0] ?? 'hall', onClose: close };

  return (
    <>
      <Page
        title={t('staff.slots.title')}
        subtitle={restaurant?.name}
        query={schedule}
        toolbar={<DateStrip value={date} onChange={setDate} />}
        list={{
          data: day?.items,
          renderItem: ({ item }) => (
            <SlotCard
              slot={item}
              blocked={day.blocked}
              now={now}
              onChange={() => setTask({ name: 'capacity', slotId: item.id })}
              onDelete={() => setTask({ name: 'delete', slotId: item.id })}
            />
          ),
          empty: (
            <EmptyState
              icon="time-outline"
              title={t('staff.slots.empty')}
              text={t(past ? 'staff.slots.emptyPast' : 'staff.slots.emptyText')}
            />
          ),
        }}
        actions={
          <>
            <Button
              grow
              variant="outline"
              icon="repeat"
              label={t('staff.slots.repeat')}
              disabled={!online}
              onPress={() => setTask({ name: 'recurring' })}
            />
            <Button
              grow
              icon="add"
              label={t('staff.slots.add')}
              disabled={!online || past}
              onPress={() => setTask({ name: 'oneOff' })}
            />
          </>
        }
      >
        {day && !past && (
          <DayBlock key={date} date={date} day={day} onBlock={() => setTask({ name: 'block' })} />
        )}
      </Page>
      {task?.name === 'block' && day && (
        <BlockDialog date={date} bookingCount={day.bookingCount} onClose={close} />
      )}
      {task?.name === 'oneOff' && <OneOffSheet date={date} {...adding} />}
      {task?.name === 'recurring' && (
        <RecurringSheet from={past ? today : date} today={today} {...adding} />
      )}
      {task?.name === 'capacity' && slot && <CapacitySheet slot={slot} onClose={close} />}
      {task?.name === 'delete' && slot && <DeleteDialog slot={slot} onClose={close} />}
    </>
  );
}
