// The one place that converts between instants and Korea's calendar.
// A "day" is a YYYY-MM-DD string; an instant is a Date, ISO string or epoch ms.
// Korea keeps no daylight saving time, so a fixed offset is exact.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;
export const KOREA_OFFSET = 9 * HOUR;

export const toMillis = instant =>
  typeof instant === 'string' ? Date.parse(instant) : Number(instant);

export const after = (instant, span) => new Date(toMillis(instant) + span);

export const before = (instant, span) => after(instant, -span);

export const dayOf = instant =>
  after(instant, KOREA_OFFSET).toISOString().slice(0, 10);

export const minuteOfDay = instant =>
  Math.floor(((toMillis(instant) + KOREA_OFFSET) % DAY) / MINUTE);

export const instantAt = (day, minute = 0) =>
  new Date(Date.parse(day) - KOREA_OFFSET + minute * MINUTE);

export const addDays = (day, count) =>
  dayOf(after(instantAt(day), count * DAY));

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY;

// 0 is Sunday.
export const weekdayOf = day => new Date(day).getUTCDay();

export const isDay = text =>
  /^(19|20)\d\d-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  addDays(text, 0) === text;
