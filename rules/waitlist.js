import { HOUR, MINUTE, toInstant } from './koreaTime.js';

export const ENTRY_STATES = ['waiting', 'called', 'seated', 'cancelled', 'skipped'];

export const WAITLIST = {
  openEntries: 3,
  postpones: 2,
  postponePlaces: 3,
  skipAfterMinutes: 10,
  lapseAfterHours: 12,
};

export const LAPSE_AFTER = WAITLIST.lapseAfterHours * HOUR;

export const isOpen = ({ state }) => state === 'waiting' || state === 'called';

/** An entry that is left open is cancelled by the clock alone, whatever is stored or cached. */
export const entryAt = (entry, now) =>
  isOpen(entry) && now >= toInstant(entry.joinedAt) + LAPSE_AFTER
    ? { ...entry, state: 'cancelled', cancelledBy: 'clock' }
    : entry;

export const skippableAt = ({ calledAt }) =>
  toInstant(calledAt) + WAITLIST.skipAfterMinutes * MINUTE;

export const postponesLeft = ({ postponeCount }) => WAITLIST.postpones - postponeCount;

/** `position` is the number of waiting parties ahead, so the next to be called is at zero. */
export const placeAt = (position, avgSeatMinutes) => ({
  position,
  estimateMinutes: position * avgSeatMinutes,
});

/**
 * The `seq` that puts an entry `places` back, or last. `behind` holds the seqs after its own, in
 * order. Null when halving has left no number between its new neighbours.
 */
export function seqAfterPostponing(seq, behind, places) {
  const passed = Math.min(places, behind.length);
  if (passed === 0) return seq;
  const [before, after = Infinity] = behind.slice(passed - 1);
  const between = before + 0.5 < after ? before + 0.5 : (before + after) / 2;
  return before < between && between < after ? between : null;
}
