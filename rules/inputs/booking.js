import { z } from 'zod';
import { LIMITS } from '../limits.js';
import * as field from './fields.js';

const capacitySeats = field.wholeNumber(1, LIMITS.slotSeats);

export const slotInput = z.object({
  start: field.instant,
  capacitySeats,
  tableType: field.tableType,
});

export const slotChange = z.object({ capacitySeats });

export const recurringSlotsInput = z
  .object({
    from: field.date,
    until: field.date,
    weekdays: field.list(field.weekday, 7, 1),
    times: field.list(field.time, LIMITS.recurringTimes, 1),
    capacitySeats,
    tableType: field.tableType,
  })
  .refine(
    ({ from, until }) => from <= until,
    field.because('ends_before_start', 'The last day is before the first', 'until'),
  );

export const bookingInput = z.object({ slotId: field.id, partySize: field.partySize });

export const alertInput = z.object({
  restaurantId: field.id,
  date: field.date,
  partySize: field.partySize,
  timeFrom: field.time,
  timeTo: field.time,
  tableType: field.tableType.nullish(),
});
