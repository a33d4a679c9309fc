export const RANGES_A_DAY = 2;
export const COLLECTION_LIMITS = { collections: 12, restaurants: 20, titleLength: 60 };

// A range that closes after midnight outlasts every time of its own day.
const endOf = ({ open, close }) => (close > open ? close : '24:00');

/** Whether any of one day's opening ranges overlap. */
export function rangesOverlap(ranges) {
  const sorted = [...ranges].sort((a, b) => a.open.localeCompare(b.open));
  return sorted.slice(1).some((range, index) => range.open < endOf(sorted[index]));
}

/** A fee goes with the policy `fee`, and with no other. */
export const corkageAgrees = ({ corkage, corkageFeeKrw }) =>
  (corkage === 'fee') === corkageFeeKrw > 0;
