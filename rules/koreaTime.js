// Korea has no summer time, so a fixed offset is exact and needs no time zone database.
// Instants are epoch milliseconds, dates are "YYYY-MM-DD" and times are "HH:mm".

const KOREA_OFFSET = '+09:00';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A Date whose UTC fields read as a clock in Korea does. */
export const wallClock = (instant) => new Date(instant + 9 * HOUR);

export const koreaDate = (instant) => wallClock(instant).toISOString().slice(0, 10);

export const koreaTime = (instant) => wallClock(instant).toISOString().slice(11, 16);

export const koreaInstant = (date, time = '00:00') =>
  Date.parse(`${date}T${time}:00${KOREA_OFFSET}`);

export const addDays = (date, days) => koreaDate(koreaInstant(date) + days * DAY);

/** 0 is Sunday. */
export const weekdayOf = (date) => wallClock(koreaInstant(date)).getUTCDay();

/** Takes an instant as the database holds it or as the API sends it. */
export const toInstant = (value) => new Date(value).getTime();
