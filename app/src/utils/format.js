import { UTCDate } from '@date-fns/utc';
import { lightFormat } from 'date-fns/lightFormat';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { koreaInstant, toInstant, wallClock } from '#rules/koreaTime.js';
import { labelOf, TABLE_TYPES } from '#rules/vocabulary.js';

const isDate = (when) => /^\d{4}-\d\d-\d\d$/.test(when);

// Reads as Korea's wall clock in any zone, without asking the phone's Intl about offsets.
const inKorea = (when) =>
  new UTCDate(wallClock(isDate(when) ? koreaInstant(when) : toInstant(when)));

/** Joins the facts that are present into one line. */
export const dotted = (...facts) => facts.filter(Boolean).join(' · ');

/** A `when` is an instant or a Korean date; it is written in Korea time wherever the phone is. */
export function createFormat(t, language) {
  const weekday = (number) => t('common.weekdays').split(' ')[number];
  const calendar = (key) => (when) => {
    const date = inKorea(when);
    return t(key, {
      year: date.getFullYear(),
      month: t('common.months').split(' ')[date.getMonth()],
      shortMonth: t('common.shortMonths').split(' ')[date.getMonth()],
      day: date.getDate(),
      weekday: weekday(date.getDay()),
    });
  };
  const day = calendar('common.day');
  const time = (when) => lightFormat(inKorea(when), 'HH:mm');
  const number = (value) => value.toLocaleString('en-US');
  const people = (count) => t('common.people', { count });
  const term = (vocabulary, name) => labelOf(vocabulary, name, language);
  const tableType = (type) => type && term(TABLE_TYPES, type);
  const timeRange = (from, to) =>
    t(to < from ? 'common.overnight' : 'common.timeRange', { from, to });

  return {
    weekday,
    day,
    time,
    timeRange,
    number,
    people,
    term,
    tableType,
    month: calendar('common.month'),
    date: calendar('common.fullDate'),
    dayTime: (when) => dotted(day(when), time(when)),
    won: (amount) => t('common.won', { amount: number(amount) }),
    // Set close, the signs' bars join into a line and the band looks struck through.
    priceBand: (band) => Array(band).fill('₩').join('\u202F'),
    seats: (count) => t('common.seats', { count }),
    seat: ({ start, tableType: type, partySize }) =>
      dotted(day(start), time(start), tableType(type), partySize && people(partySize)),
    window: ({ date, timeFrom, timeTo, tableType: type, partySize }) =>
      dotted(day(date), timeRange(timeFrom, timeTo), tableType(type), people(partySize)),
  };
}

export function useFormat() {
  const { t, i18n } = useTranslation();
  return useMemo(() => createFormat(t, i18n.language), [t, i18n.language]);
}
