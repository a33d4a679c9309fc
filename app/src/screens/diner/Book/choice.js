import * as field from '#rules/inputs/fields.js';
import { koreaInstant, koreaTime } from '#rules/koreaTime.js';

const USUAL_PARTY = 2;
const DINNER = { timeFrom: '18:00', timeTo: '20:00' };

/** The window to suggest when no time is chosen: dinner or, once that is under way, what is left. */
export const usualWindow = (date, now) =>
  now < koreaInstant(date, DINNER.timeFrom)
    ? DINNER
    : { timeFrom: `${koreaTime(now).slice(0, 2)}:00`, timeTo: '23:55' };

/** The date and party of a link. What cannot be booked is replaced, and flagged as `corrected`. */
export function readChoice(params, today) {
  const { date: askedDate = today, partySize: askedParty = USUAL_PARTY } = params;
  const parsedDate = field.date.safeParse(askedDate).data;
  const date = parsedDate >= today ? parsedDate : undefined;
  const partySize = field.partySize.safeParse(askedParty).data;
  return {
    date: date ?? today,
    partySize: partySize ?? USUAL_PARTY,
    corrected: !date || !partySize,
  };
}
