// A checklist's `parent` is `{eventId}` or `{templateId}`.
import { weakMapMemoize } from '@reduxjs/toolkit';
import { sort } from 'd3-array';

import { buildAppendedItems, sortChecklistItems } from '../domain/checklists';
import { selectRecords, selectRecordsByField } from './records/recordSelectors';
import { buildInsert, buildUpdate, saveEdits } from './records/recordThunks';
import { normalizeText } from '../utils/text';

const TABLE = 'checklistItems';

const getSortedItems = weakMapMemoize(sortChecklistItems);
const sortByName = weakMapMemoize((templates) =>
  sort(templates, ({ name }) => normalizeText(name)),
);

export const selectChecklistTemplates = (state) =>
  sortByName(selectRecords(state, 'checklistTemplates'));

/** Selects a checklist's items in list order. */
export const selectChecklistItems = (state, { eventId, templateId }) =>
  getSortedItems(
    eventId
      ? selectRecordsByField(state, TABLE, 'eventId', eventId)
      : selectRecordsByField(state, TABLE, 'templateId', templateId),
  );

/** Appends those `texts` that the checklist lacks, and returns their count. */
export const appendChecklistItems = (parent, texts) => (dispatch, getState) => {
  const newItems = buildAppendedItems(selectChecklistItems(getState(), parent), texts);
  dispatch(saveEdits(newItems.map((item) => buildInsert(TABLE, { ...parent, ...item }))));
  return newItems.length;
};

export const saveChecklistOrder = (orderedItems) =>
  saveEdits(orderedItems.map((item, position) => buildUpdate(TABLE, item, { position })));

export const setChecklistItemsDone = (items, done) =>
  saveEdits(items.map((item) => buildUpdate(TABLE, item, { done })));
