import * as field from '#rules/inputs/fields.js';

const USUAL_PARTY = 2;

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
