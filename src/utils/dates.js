// A "date" is a YYYY-MM-DD string in the device's calendar. An "instant" is an ISO 8601 string.
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

/** Returns a function that formats a date or an instant in the device's locale. */
export const createDateFormatter = (options) => {
  let formatter = null;
  let timeZoneOffset = null;
  return (dateOrInstant) => {
    // A formatter is slow to create and keeps the time zone that it was created in.
    const currentOffset = new Date().getTimezoneOffset();
    if (currentOffset !== timeZoneOffset) formatter = new Intl.DateTimeFormat(undefined, options);
    timeZoneOffset = currentOffset;
    return formatter.format(parseISO(dateOrInstant));
  };
};

/** Converts a Date, a timestamp or an instant to the local date. */
export const toDateString = (value) => formatISO(value, { representation: 'date' });

export const getToday = () => toDateString(Date.now());

export const formatLongDate = createDateFormatter({
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});
export const formatMonth = createDateFormatter({ month: 'long', year: 'numeric' });
export const formatTime = createDateFormatter({ hour: 'numeric', minute: '2-digit' });

export const formatDayOfYear = createDateFormatter({ day: 'numeric', month: 'short' });
const formatDayWithYear = createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' });

/** Formats a date or an instant as "May 8", with the year unless it is the current one. */
export const formatShortDate = (dateOrInstant) =>
  parseISO(dateOrInstant).getFullYear() === new Date().getFullYear()
    ? formatDayOfYear(dateOrInstant)
    : formatDayWithYear(dateOrInstant);
