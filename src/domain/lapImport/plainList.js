// Lap times as people type them. A title starts a run, and summary lines are skipped.
import { readAsSeconds, usesDecimalColons } from './colonTimes';
import { findLapColumnIndex, rejectCumulativeTimes, rejectUnlabeledTotal } from './cumulativeTimes';
import { isCumulativeHeading, isLapTimeHeading, normalizeHeading } from './headings';
import { readPlainListLine } from './plainListLine';
import {
  rejectAttachedLapNumbers,
  rejectSpacedPoints,
  rejectSplitTimes,
  rejectStrayLapNumbers,
  resolveBareLapNumbers,
} from './plainListNumbers';
import { createLineError, isSummaryLabel } from './sourceText';
import { resolveSpacedCommas } from './spacedCommas';
import { convertTimesOfDayToTitles, readTimeInTitle } from './timeOfDayTitles';
import { containsTime, parseTimeText } from './timeText';

const BLANK_OR_RULE = /^[\s,;|"'=_*`:–—-]*$/;
// "14 laps", "Laps: 14" or "14/5:01.053".
const RESULT_LINE = /^(\d{1,4} laps?\b|laps:? \d{1,4}$|\d{1,4}\/\d{1,3}:\d\d)/i;
const TIME_LIST = /[.,]\d{1,3}s?[\s,;]{1,9}[\d:]{1,6}[.,]\d/;
const LABEL_WITHOUT_FIGURE = /^(top \d{1,2}|best \d consec)?\D*$/i;
// What people and spreadsheets write where a time is missing.
const PLACEHOLDER = /^(n\/?a|nan|null|-?inf(inity)?|dn[fs]|#[a-z]\S*|\?+)$/i;
const LAP_LINE_START = /^(\W{0,3}\d|(laps?|l|(lap ?)?times?)[\s:#]{0,9}\d)/i;
// A date with an optional time of day, a time of day, or a scale such as "1/10 Buggy".
const TITLE_NUMBERS =
  /\b(\d{4}-\d\d-\d\d|\d\d?[./-]\d\d?[./-](19|20)\d\d)([ T]\d\d?:\d\d(:\d\d)?)?|\b\d\d?:\d\d(:\d\d)? ?[ap]m\b|\b1\/\d\d?(?= [a-z])/gi;
// A class that is named after its motor or scale: "17.5 Stock", "13.5T" or "1:8 Buggy".
const CLASS_NAME =
  /\b(\d\d?\.5|1:(5|8|10|12)) ?(t|turn|stock|blinky|buggy|truggy|truck|touring)\b/gi;
const LAP_LABEL_LINE = /^lap ?\d{1,4}:?$/i;
const COLUMN_SEPARATOR = /[\t;,|]/;

const isSummaryLine = (text) =>
  (RESULT_LINE.test(text) && !TIME_LIST.test(text)) ||
  (isSummaryLabel(text) && !LABEL_WITHOUT_FIGURE.test(text));

const isTitleLine = (text) => {
  const remainder = text.replace(TITLE_NUMBERS, '').replace(CLASS_NAME, '');
  return !containsTime(remainder) && !LAP_LINE_START.test(remainder) && !PLACEHOLDER.test(text);
};

const isLapTimeTitle = (title) => Boolean(title) && isLapTimeHeading(normalizeHeading(title.value));

/** "Sent from my phone" is a footnote, whereas "crash" or "about 21" replaces a time. */
const isFootnote = (text) => text.includes(' ') && !/\d$/.test(text.replace(TITLE_NUMBERS, ''));

/** A table that is copied on a phone can have "Lap 1" on one line and its time on the next. */
const joinLapLabelLines = (lines) => {
  const isLabelAboveTime = (index) =>
    LAP_LABEL_LINE.test(lines[index]?.text.trim() ?? '') &&
    parseTimeText(lines[index + 1]?.text.trim() ?? '') !== null;

  return lines
    .map((line, index) =>
      isLabelAboveTime(index - 1)
        ? { ...line, text: `${lines[index - 1].text} ${line.text}` }
        : line,
    )
    .filter((_, index) => !isLabelAboveTime(index));
};

/** Returns `{lineNumber, value}` per title and line of laps, the latter with its laps as `row`. */
const readEntries = (lines) =>
  lines.flatMap(({ lineNumber, text }) => {
    const value = text.trim();
    if (BLANK_OR_RULE.test(value) || isSummaryLine(value)) return [];
    if (isTitleLine(value)) return { lineNumber, value };
    const timeInTitle = readTimeInTitle({ lineNumber, value });
    if (timeInTitle) return { lineNumber, value, timeInTitle };
    return { lineNumber, value, row: readPlainListLine({ lineNumber, text: value }) };
  });

/** Returns `{title, rows}` per run, where `title` is the `{lineNumber, value}` above it, if any. */
const splitBlocks = (entries) => {
  const blocks = [];
  let title;
  for (const entry of entries) {
    if (!entry.row) {
      title = entry;
      continue;
    }
    // Text between laps is a title only in a list whose first run has a name.
    if (title && blocks.length > 0 && (!blocks[0].title || isLapTimeTitle(blocks[0].title))) {
      throw createLineError('unreadable_time', title);
    }
    if (title || blocks.length === 0) blocks.push({ title, rows: [] });
    blocks[blocks.length - 1].rows.push(entry.row);
    title = undefined;
  }
  if (title && blocks.length > 0 && !isFootnote(title.value)) {
    throw createLineError('unreadable_time', title);
  }
  return blocks;
};

/** Throws when the title says that the values below it are not lap times. */
const checkTitle = (title, firstRow) => {
  const headings = title.value.split(COLUMN_SEPARATOR).map(normalizeHeading).filter(Boolean);
  const value = firstRow[firstRow.length - 1];
  if (headings.some(isCumulativeHeading)) throw createLineError('cumulative_times', value);
  if (isSummaryLabel(title.value)) throw createLineError('summary_figure', value);
  if (headings.length > 1 && headings.length === firstRow.length) {
    throw createLineError('ambiguous_column', title);
  }
};

const checkOneTimePerLapNumber = (row) => {
  const extraLap = row[0].lapNumber !== undefined && row.find((lap) => lap.lapNumber === undefined);
  if (extraLap) throw createLineError('several_times', extraLap);
};

/** Precedes the checks for totals, which compare the times with each other. */
const resolveDecimalColons = (rows) =>
  rows.some(usesDecimalColons) ? rows.map((row) => row.map(readAsSeconds)) : rows;

const readBlockLaps = ({ title, rows: sourceRows }) => {
  const rows = resolveDecimalColons(resolveSpacedCommas(resolveBareLapNumbers(sourceRows)));
  const lapColumnIndex = findLapColumnIndex(rows);
  if (lapColumnIndex !== undefined) {
    return rows.map((row) => ({ ...row[lapColumnIndex], lapNumber: row[0].lapNumber }));
  }

  if (title) checkTitle(title, sourceRows[0]);
  rows.forEach(checkOneTimePerLapNumber);
  const laps = rows.flat();
  rejectStrayLapNumbers(laps);
  rejectSplitTimes(laps);
  rejectAttachedLapNumbers(laps);
  rejectUnlabeledTotal(laps);
  if (!isLapTimeTitle(title)) rejectCumulativeTimes(laps);
  return laps;
};

export const readPlainList = (lines) => {
  const entries = convertTimesOfDayToTitles(readEntries(joinLapLabelLines(lines)));
  rejectSpacedPoints(entries);
  return splitBlocks(entries).map((block) => ({
    label: block.title?.value.replace(/:$/, ''),
    laps: readBlockLaps(block),
  }));
};
