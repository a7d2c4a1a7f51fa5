import { getErrorMessage } from '../../utils/errors';

const MAX_QUOTED_LENGTH = 40;

/** The driver's wording per error code: the cause, then the fix. `value` is already quoted. */
const MESSAGE_BUILDERS = {
  import_too_large: () => "That's more than 2 MB. Export or copy one race at a time.",
  empty_clipboard: () =>
    'There is nothing to paste. Copy your lap times first, and allow Rostrum to paste.',
  no_laps: () => 'No lap times found. Enter times like 20.15 or 1:02.48, one per line.',
  unreadable_time: ({ value }) =>
    `${value} isn't a lap time. Write it like 20.15 or 1:02.48, or remove it.`,
  missing_time: () => 'A lap has no time. Add its time, or remove the lap.',
  too_many_decimals: ({ value }) =>
    `${value} has more than 3 decimals. A result table adds the lap number to a best lap like that. Copy the driver's own laps, or correct the time.`,
  lap_too_short: ({ value }) =>
    `${value} is too short. A lap takes at least 2 seconds, so correct it or remove it.`,
  lap_too_long: ({ value }) =>
    `${value} is longer than an hour. Write it in seconds, like 20.15, or remove it.`,
  ambiguous_commas: ({ value }) =>
    `${value} can be read in more than one way. Put a space or a new line between laps.`,
  spaced_comma: ({ value }) =>
    `${value} could be one time or two numbers. Remove the space beside the comma, or put each lap on its own line.`,
  spaced_point: ({ value }) =>
    `${value} could be one time, or a lap number and a time. Remove the space, or write “Lap” before the number.`,
  ambiguous_colon: ({ value }) =>
    `${value} could be seconds or minutes. Write seconds like 20.15 and minutes like 3:05.0, or remove it.`,
  ambiguous_time_of_day: ({ value }) =>
    `${value} could be a time of day or a lap. Remove it, or write the lap like 20.15 or 1:02.0.`,
  ambiguous_number: ({ value }) =>
    `${value} could be a lap number or a time. Write “Lap” before a lap number, or give a time its decimals.`,
  attached_lap_number: ({ value }) =>
    `${value} looks like a lap number joined to a time. Put a space after each lap number.`,
  several_times: ({ value }) =>
    `${value} is a second time for the same lap. Keep one time after each lap number.`,
  lap_number_gap: ({ lapNumber, previousLapNumber }) =>
    `Lap ${lapNumber} follows lap ${previousLapNumber}. Add any missing laps, or correct the number.`,
  cumulative_times: ({ value }) =>
    `${value} looks like a running total. Use each lap's own time. If these are lap times, put “Lap times” above them.`,
  unlabeled_total: ({ value }) =>
    `${value} is the total of the laps before it. Remove it, or give it a lap number if it is a lap.`,
  summary_figure: ({ value }) =>
    `${value} looks like a total, a best or an average. Remove it, or its label if it is a lap.`,
  result_table: () =>
    "This is a result table, which has totals and best laps but no single laps. Open the driver's laps and copy those.",
  ambiguous_column: ({ value }) =>
    `${value} doesn't show which column has the laps. Name exactly one column “Lap time”.`,
  missing_lap_number: ({ value }) =>
    `${value} has no lap number. Number it like the other laps, or remove it.`,
  extra_cells: ({ value }) =>
    `${value} has more columns than the heading row. Write decimals with a point, or save the file with semicolons.`,
  unbalanced_quotes: ({ value }) => `${value} has a stray quotation mark. Remove it.`,
  unmatched_drivers: ({ value }) =>
    `${value} doesn't line up with the drivers' names. Copy the whole table again, with its heading row.`,
  invalid_json: () =>
    "This isn't a complete LapMonitor export. Export the race again, or share it as text.",
  unsupported_version: ({ value }) =>
    `Rostrum can't read LapMonitor exports of version ${value}. Share the race as text and paste that.`,
};

const quoteValue = (value = '') => {
  const text = value.trim().slice(0, MAX_QUOTED_LENGTH).replace(/\0/g, '').replace(/\s+/g, ' ');
  return `“${text}${value.trim().length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
};

/** Describes an error of `parseLapTimes` to the driver, with its line where it has one. */
export const describeImportError = (error) => {
  const buildMessage = MESSAGE_BUILDERS[error.code];
  if (!buildMessage) return getErrorMessage(error.code);

  const message = buildMessage({ ...error, value: quoteValue(error.value) });
  return error.lineNumber ? `Line ${error.lineNumber}: ${message}` : message;
};
