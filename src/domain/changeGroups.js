// Describes the pending-change queue in the user's words.
import { groups } from 'd3-array';

import { formatCount, joinDetails } from '../utils/text';

const NOUNS_BY_TABLE = {
  users: 'your settings',
  cars: 'a car',
  maintenanceLogs: 'a log entry',
  setups: 'a setup',
  gearItems: 'a gear item',
  reminders: 'a reminder',
  raceEvents: 'a race event',
  checklistTemplates: 'a checklist template',
  checklistItems: 'a checklist item',
  timingSessions: 'a session',
  laps: 'a lap',
  clubs: 'a club',
  memberships: 'a club member',
  clubEvents: 'a club event',
  rsvps: 'your answer to a club event',
  ledgerEntries: 'a ledger entry',
  clubDocuments: 'a club document',
  clubTasks: 'a club task',
  messages: 'a chat message',
};

const VERBS_BY_OPERATION = {
  insert: 'Added',
  update: 'Changed',
  delete: 'Deleted',
  upload: 'Added a photo to',
};

const getGroupId = ({ status, errorCode, table, op, parentId, payload }) =>
  [status, status === 'failed' && errorCode, table, op, parentId ?? payload.id].join(':');

/**
 * Returns `{id, changes}` groups in queue order. A group holds the changes with the same operation
 * and outcome for one record, or for the laps of one session.
 */
export const groupChanges = (queuedChanges) =>
  groups(queuedChanges, getGroupId).map(([id, changes]) => ({ id, changes }));

/** Returns `{title, subtitle}` for the changes of one group. `sessionLabel` names a lap group. */
export const describeChanges = (changes, sessionLabel) => {
  const { table, op, recordName } = changes.at(-1);
  const verb = VERBS_BY_OPERATION[op];

  if (table === 'laps') {
    const lapCount = new Set(changes.map(({ payload }) => payload.id)).size;
    return { title: `${verb} ${formatCount(lapCount, 'lap')}`, subtitle: sessionLabel };
  }
  if (table === 'clubDocuments' && op === 'upload') {
    return { title: 'Added the file of a club document', subtitle: recordName };
  }
  const countText = formatCount(changes.length, op === 'upload' ? 'photo' : 'change');
  return {
    title: `${verb} ${NOUNS_BY_TABLE[table]}`,
    subtitle: joinDetails(recordName, changes.length > 1 && countText),
  };
};
