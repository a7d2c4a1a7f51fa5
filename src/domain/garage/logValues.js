// What the log form starts with and suggests.
import { descending, greatest, sort } from 'd3-array';

import { COMMON_LOG_TITLES, LOG_CATEGORIES } from '../../constants/garage';
import { normalizeText } from '../../utils/text';

export const DEFAULT_LOG_CATEGORY = 'service';

export const getLogCategory = (category) => LOG_CATEGORIES.find(({ value }) => value === category);

/** Photos are not repeated: they show the earlier job. */
export const buildRepeatedLogValues = ({ category, title, notes, cost, runMinutes, parts }) => ({
  category,
  title,
  notes,
  cost,
  runMinutes,
  parts,
});

const findCommonCategory = (title) =>
  Object.keys(COMMON_LOG_TITLES).find((category) =>
    Object.values(COMMON_LOG_TITLES[category])
      .flat()
      .some((commonTitle) => title.toLowerCase().includes(commonTitle.toLowerCase())),
  );

/** `title` is an error object while the form's text is invalid. */
export const hasTitle = (record, title) =>
  typeof title === 'string' && normalizeText(record.title) === normalizeText(title);

/** Takes the category and parts from the last time that the reminder's job was logged. */
export const buildReminderLogValues = ({ title, logId }, carLogs) => {
  const earlierLogs = carLogs.filter((log) => log.id === logId || hasTitle(log, title));
  const latestLog = greatest(earlierLogs, (log) => log.date);
  return {
    title,
    category: latestLog?.category ?? findCommonCategory(title) ?? DEFAULT_LOG_CATEGORY,
    parts: latestLog?.parts ?? [],
  };
};

/** Puts the logs of `carId` first, and within each group the latest first. */
export const sortLogsByRelevance = (logs, carId) =>
  sort(
    logs,
    (first, second) =>
      descending(first.carId === carId, second.carId === carId) ||
      descending(first.date, second.date),
  );

/** Returns the driver's earlier titles in `category`, then the common ones for the power type. */
export const listTitleSuggestions = ({ sortedLogs, car, category }) => {
  const categoryLogs = sortedLogs.filter((log) => log.category === category);
  const { [car.powerType]: powerTypeTitles = [], any: generalTitles } = COMMON_LOG_TITLES[category];
  return [
    ...new Set([...categoryLogs.map(({ title }) => title), ...powerTypeTitles, ...generalTitles]),
  ];
};

/** Returns the driver's earlier parts, those used in `category` first. */
export const listPartSuggestions = ({ sortedLogs, category }) => {
  const categoryLogs = sortedLogs.filter((log) => log.category === category);
  return [...new Set([...categoryLogs, ...sortedLogs].flatMap(({ parts }) => parts))];
};

/** Appends `part` unless it is null or already listed. */
export const appendPart = (parts, part) =>
  part === null || parts.includes(part) ? parts : [...parts, part];
