import * as fc from 'fast-check';

/** Checks a property on the same cases at every run. */
export const forAll = (...property) =>
  fc.assert(fc.property(...property), { seed: 20300107, numRuns: 200 });

export const instants = fc.integer({ min: Date.UTC(2000, 0, 2), max: Date.UTC(2099, 0, 1) });
export const dates = instants.map((instant) => new Date(instant).toISOString().slice(0, 10));
export const times = fc
  .nat(1439)
  .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));

const seoul = new Intl.DateTimeFormat('en-US', {
  timeZone: 'Asia/Seoul',
  hourCycle: 'h23',
  weekday: 'short',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
  hour: '2-digit',
  minute: '2-digit',
});

/** What a clock in Seoul shows, by the time zone database. */
export function seoulClock(instant) {
  const part = Object.fromEntries(
    seoul.formatToParts(instant).map(({ type, value }) => [type, value]),
  );
  return {
    date: `${part.year}-${part.month}-${part.day}`,
    time: `${part.hour}:${part.minute}`,
    weekday: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'].indexOf(part.weekday),
  };
}

export const fullWidth = (text) =>
  text.replace(/[!-~]/g, (char) => String.fromCharCode(char.charCodeAt(0) + 0xfee0));
