import { createAction } from '@reduxjs/toolkit';

import { applyChanges, applyPage, EMPTY_TABLES } from './recordTables';

/**
 * @typedef {object} QueuedChange
 * @property {string} id
 * @property {number} sequence Sort key of the queue.
 * @property {string} table
 * @property {'insert'|'update'|'delete'|'upload'} op An upload sends `filePath` for its record.
 * @property {object} payload Always has the record's `id`, and its `clubId` in a club table.
 * @property {string} [parentId] The record's `bucketField` value.
 * @property {string} [filePath]
 * @property {string} [recordName] Identifies the record to the user, also after its deletion.
 * @property {'pending'|'acknowledged'|'failed'} status
 * @property {number} attempts
 * @property {string} [errorCode] Why the change failed.
 */

export const changesQueued = createAction('records/changesQueued');
/** The payload maps change ids to the fields to overwrite. */
export const changeStatusesUpdated = createAction('records/changeStatusesUpdated');
export const queueReplaced = createAction('records/queueReplaced');
export const pageReceived = createAction('records/pageReceived');

const initialState = {
  // What the server has confirmed.
  confirmed: EMPTY_TABLES,
  queue: [],
  // `confirmed` with `queue` applied. Screens read this.
  visible: EMPTY_TABLES,
};

const buildState = (confirmed, queue) => ({
  confirmed,
  queue,
  visible: applyChanges(confirmed, queue),
});

// Not a createSlice reducer: Immer would proxy and freeze every record.
const recordsReducer = (state = initialState, { type, payload }) => {
  switch (type) {
    case changesQueued.type:
      return {
        ...state,
        queue: state.queue.concat(payload),
        visible: applyChanges(state.visible, payload),
      };
    case changeStatusesUpdated.type:
      return {
        ...state,
        queue: state.queue.map((change) =>
          payload[change.id] ? { ...change, ...payload[change.id] } : change,
        ),
      };
    case queueReplaced.type:
      return buildState(state.confirmed, payload);
    case pageReceived.type:
      return buildState(applyPage(state.confirmed, payload), state.queue);
    default:
      return state;
  }
};

export default recordsReducer;
