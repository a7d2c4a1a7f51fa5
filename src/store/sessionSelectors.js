import { weakMapMemoize } from '@reduxjs/toolkit';
import { sort } from 'd3-array';

import { selectRecordsByField } from './records/recordSelectors';

// Two devices can give laps the same index; the other keys make all devices agree on the order.
const sortLaps = weakMapMemoize((laps) =>
  sort(
    laps,
    (lap) => lap.index,
    (lap) => lap.createdAt,
    (lap) => lap.id,
  ),
);

/** Selects a session's laps in lap order. */
export const selectSessionLaps = (state, sessionId) =>
  sortLaps(selectRecordsByField(state, 'laps', 'sessionId', sessionId));
