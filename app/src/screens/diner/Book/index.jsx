import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { windowAround } from '#rules/alerts.js';
import { addDays, koreaDate } from '#rules/koreaTime.js';
import { LIMITS } from '#rules/limits.js';
import { seatsParty } from '#rules/slots.js';
import {
  Button,
  DateStrip,
  EmptyState,
  Notice,
  QueryState,
  SlotGrid,
  Stepper,
  Text,
} from '../../../components';
import { useErrorText, useNow } from '../../../hooks';
import { Page } from '../../../navigation/Page';
import { dotted, useFormat } from '../../../utils/format';
import { useBookAndShow, useRestaurant } from '../shared/requests';
import { UnavailablePage } from '../shared/UnavailablePage';
import { AlertSheet } from './AlertSheet';
import { readChoice, usualWindow } from './choice';
import { DayAlerts } from './DayAlerts';
import { useDay } from './useDay';

export function BookScreen({ navigation, route }) {
  const { t } = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const now = useNow();
  const today = koreaDate(now);
  const { date, partySize, corrected } = readChoice(route.params, today);
  const restaurant = useRestaurant(route.params.id);
  const day = useDay(route.params.id, date, partySize);
  const [selectedId, setSelectedId] = useState(null);
  const [suggestion, setSuggestion] = useState(null);
  const book = useBookAndShow();
  const slot = day.slots.find(({ id }) => id === selectedId);
  const justTaken = book.error?.code === 'just_taken';
  const fits = (candidate) => seatsParty(candidate, partySize);

  function choose(change) {
    book.reset();
    navigation.setParams({ date, partySize, ...change });
  }

  function select({ id }) {
    book.reset();
    setSelectedId(id);
  }

  function watch(around) {
    book.reset();
    const times = around ? windowAround(around.start) : usualWindow(date, now);
    setSuggestion({ partySize, date, ...times });
  }

  function mainAction() {
    const show = (screen, { id }) => ({
      variant: 'outline',
      onPress: () => navigation.navigate(screen, { id }),
    });
    const notify = {
      label: t('alerts.notifyMe'),
      icon: 'notifications',
      onPress: () => watch(slot),
    };
    if (!slot) {
      const nothingFits = day.query.data && !day.slots.some(fits);
      return nothingFits ? notify : { label: t('book.choose'), disabled: true };
    }
    const booking = day.bookingOf(slot);
    if (booking)
      return { label: t('book.viewBooking'), disabled: false, ...show('Booking', booking) };
    // While the answer is on its way, the grid may already count this very booking.
    if (fits(slot) || book.busy) {
      return {
        label: t('book.bookAt', { time: format.time(slot.start) }),
        icon: 'checkmark-circle',
        busy: book.busy,
        onPress: () => book.run({ slotId: slot.id, partySize }),
      };
    }
    const alert = day.alertOn(slot);
    return alert
      ? { label: t('book.viewAlert'), disabled: false, ...show('Alert', alert) }
      : notify;
  }

  if (restaurant.gone) return <UnavailablePage title={t('book.title')} />;
  return (
    <Page
      title={t('book.title')}
      subtitle={dotted(restaurant.data?.name, restaurant.data?.region)}
      query={restaurant}
      actions={
        <>
          {book.error && (
            <Notice
              tone="warning"
              style={{ width: '100%' }}
              title={justTaken && t('book.justTaken')}
              text={justTaken ? t('book.justTakenText') : book.errorText}
            />
          )}
          <Button grow disabled={book.disabled} {...mainAction()} />
        </>
      }
    >
      {corrected && <Notice tone="warning" text={t('book.badLink')} />}
      <DateStrip value={date} min={today} onChange={(next) => choose({ date: next })} />
      <Stepper
        label={t('book.partySize')}
        value={partySize}
        max={LIMITS.partySize}
        onChange={(next) => choose({ partySize: next })}
      />
      <QueryState query={day.query} errorText={errorText(day.query.error)}>
        {() =>
          day.slots.length === 0 ? (
            <EmptyState
              icon="calendar-outline"
              title={t(date === today ? 'book.noSlotsToday' : 'book.noSlots')}
              text={t('book.noSlotsText')}
              action={{
                label: t('book.nextDay'),
                onPress: () => choose({ date: addDays(date, 1) }),
              }}
            />
          ) : (
            <>
              <SlotGrid
                slots={day.slots}
                describe={day.describe}
                selectedId={selectedId}
                onSelect={select}
              />
              <Text variant="caption">{t('book.footnote')}</Text>
              <Button
                variant="link"
                compact
                icon="notifications-outline"
                label={t('book.otherTime')}
                disabled={book.disabled}
                onPress={() => watch()}
              />
            </>
          )
        }
      </QueryState>
      <DayAlerts alerts={day.otherAlerts} />
      {suggestion && (
        <AlertSheet
          restaurant={restaurant.data}
          suggestion={suggestion}
          onClose={() => setSuggestion(null)}
        />
      )}
    </Page>
  );
}
