import { max, sum } from 'd3-array';

import { formatShortDate } from '../../utils/dates';
import { toMinorUnits } from '../../utils/money';
import { formatCount } from '../../utils/text';

export const sumCostMinorUnits = (logs) => sum(logs, ({ cost }) => toMinorUnits(cost));

/** Falls back on the latest log of any category for a car without a servicing log. */
export const describeLastService = (logs) => {
  if (logs.length === 0) return 'No service logged yet';
  const serviceLogs = logs.filter(({ category }) => category === 'service');
  return serviceLogs.length > 0
    ? `Last service ${formatShortDate(max(serviceLogs, ({ date }) => date))}`
    : `Last entry ${formatShortDate(max(logs, ({ date }) => date))}`;
};

/** Says what is deleted with a car, and what is kept. */
export const describeCarDeletion = ({ logCount, setupCount, reminderCount, photoCount }) => {
  const items = [
    logCount > 0 && formatCount(logCount, 'log entry', 'log entries'),
    setupCount > 0 && formatCount(setupCount, 'setup'),
    reminderCount > 0 && formatCount(reminderCount, 'reminder'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter(Boolean);
  const keptText = "Race events and lap times are kept. This can't be undone.";
  if (items.length === 0) return keptText;

  const itemsText = [items.slice(0, -1).join(', '), items.at(-1)].filter(Boolean).join(' and ');
  return `This also deletes its ${itemsText}. ${keptText}`;
};
