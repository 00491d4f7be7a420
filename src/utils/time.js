// Making a formatter is slow on a cheap phone, so each is made once, on first use.
function formatter(locale, options) {
  let format;
  return (moment) => (format ??= new Intl.DateTimeFormat(locale, options)).format(new Date(moment));
}

const weekday = formatter('en-GB', { weekday: 'short' });
// British English abbreviates Europe's zones, and American English America's.
const zoneNamers = ['en-GB', 'en-US'].map((locale) =>
  formatter(locale, { hour: 'numeric', timeZoneName: 'short' }),
);

/** "14 Jan". Like the rest, it takes a Date, an ISO string or milliseconds, and uses the viewer's zone. */
export const formatDay = formatter('en-GB', { day: 'numeric', month: 'short' });

/** "17:00" */
export const formatClock = formatter('en-GB', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });

/** "CET", or "GMT+5:30" for a zone with no well-known abbreviation. */
export function formatZone(moment) {
  const names = zoneNamers.map((namer) => namer(moment).split(/\s/).pop());
  return names.find((name) => !/\d/.test(name)) ?? names[0];
}

/** "17:00 CET" */
export const formatZonedClock = (moment) => `${formatClock(moment)} ${formatZone(moment)}`;

/** "Thu 14 Jan, 17:00 CET", with the year when it is not this one. */
export function formatMoment(moment) {
  const year = new Date(moment).getFullYear();
  const otherYear = year === new Date().getFullYear() ? '' : ` ${year}`;
  return `${weekday(moment)} ${formatDay(moment)}${otherYear}, ${formatZonedClock(moment)}`;
}

/** "09:12" today, and "6 Jan, 09:12" on any other day. */
export function formatRecent(moment) {
  const isToday = new Date(moment).toDateString() === new Date().toDateString();
  return isToday ? formatClock(moment) : `${formatDay(moment)}, ${formatClock(moment)}`;
}

/** "0:47", or "2:05:00" from an hour up. A player that has not loaded yet may give no finite number. */
export function formatSeconds(seconds) {
  return new Date(Number.isFinite(seconds) ? Math.round(seconds) * 1000 : 0)
    .toISOString()
    .slice(11, 19)
    .replace(/^(00:)?0?/, '');
}
