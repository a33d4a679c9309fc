import { searchFields } from '#rules/inputs/search.js';
import { CUISINES } from '#rules/vocabulary.js';
import { dotted } from '../../../utils/format';

export const USUAL_PARTY = 2;

const LABELS = {
  date: (format, date) => format.day(date),
  partySize: (format, size) => format.people(size),
  priceBand: (format, band) => format.priceBand(band),
  cuisine: (format, term) => format.term(CUISINES, term),
  tableType: (format, type) => format.tableType(type),
};

export const NO_FILTERS = Object.fromEntries(Object.keys(LABELS).map((name) => [name, undefined]));

/** The filters of a link, less any that make no sense. A date always comes with a party. */
export function readFilters(params, today) {
  const filters = Object.fromEntries(
    Object.keys(LABELS).map((name) => [name, searchFields[name].safeParse(params[name]).data]),
  );
  if (filters.date < today) filters.date = undefined;
  if (filters.date) filters.partySize ??= USUAL_PARTY;
  return filters;
}

/** A chip for each filter in force: its `label`, and the change that takes it away. */
export function chipsOf(filters, format) {
  const chipOf = (...names) => ({
    label: dotted(...names.map((name) => filters[name] && LABELS[name](format, filters[name]))),
    removal: Object.fromEntries(names.map((name) => [name, undefined])),
  });
  return [
    chipOf('date', 'partySize'),
    chipOf('priceBand'),
    chipOf('cuisine'),
    chipOf('tableType'),
  ].filter(({ label }) => label);
}
