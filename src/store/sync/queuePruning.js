// A failed change stays applied to the visible records. When a later change leaves the queue, what
// it replaced must leave too, or the failed change would undo it on the screen.
import { group } from 'd3-array';

import { selectQueue, selectRecord } from '../records/recordSelectors';
import { queueReplaced } from '../records/recordsReducer';

const HEADER_FIELDS = ['id', 'clubId', 'updatedAt'];

/** Returns `update` without the fields that `laterChanges` write, or null if none remains. */
const omitReplacedFields = (update, laterChanges) => {
  const fields = Object.keys(update.payload).filter((field) => !HEADER_FIELDS.includes(field));
  const replacedFields = fields.filter((field) =>
    laterChanges.some(({ payload }) => field in payload),
  );
  if (replacedFields.length === 0) return update;
  if (replacedFields.length === fields.length) return null;
  const entries = Object.entries(update.payload).filter(
    ([field]) => !replacedFields.includes(field),
  );
  return { ...update, payload: Object.fromEntries(entries) };
};

/** Removes the acknowledged changes, and what they have replaced of the failed ones. */
export const pruneQueue = ({ store }) => {
  const state = store.getState();
  const queue = selectQueue(state);
  const acknowledgedByRecordId = group(
    queue.filter(({ status }) => status === 'acknowledged'),
    ({ payload }) => payload.id,
  );
  if (acknowledgedByRecordId.size === 0) return;

  // Only a later delete, of the record or of an ancestor, hides the record of a queued insert.
  const deletedRecordIds = new Set(
    queue
      .filter(({ op, status }) => op === 'insert' && status === 'failed')
      .filter(({ table, payload, parentId }) => !selectRecord(state, table, payload.id, parentId))
      .map(({ payload }) => payload.id),
  );

  const pruneChange = (change) => {
    const { status, op, payload } = change;
    if (status === 'pending') return change;
    if (status === 'acknowledged') return null;
    if (op !== 'delete' && deletedRecordIds.has(payload.id)) return null;
    if (op !== 'update') return change;
    const acknowledgedChanges = acknowledgedByRecordId.get(payload.id) ?? [];
    const laterChanges = acknowledgedChanges.filter(({ sequence }) => sequence > change.sequence);
    return omitReplacedFields(change, laterChanges);
  };
  store.dispatch(queueReplaced(queue.map(pruneChange).filter(Boolean)));
};
