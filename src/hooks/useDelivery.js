import { createSelector } from '@reduxjs/toolkit';
import { group } from 'd3-array';
import { useSelector } from 'react-redux';

import { selectQueue } from '../store/records/recordSelectors';

const selectUnsentChangesByRecordId = createSelector([selectQueue], (queue) =>
  group(
    queue.filter(({ status }) => status !== 'acknowledged'),
    ({ payload }) => payload.id,
  ),
);

/** Reports whether the changes to one record have reached the server. */
const useDelivery = (recordId) => {
  const unsentChanges =
    useSelector((state) => selectUnsentChangesByRecordId(state).get(recordId)) ?? [];
  const failedChange = unsentChanges.find(({ status }) => status === 'failed');

  return { unsentChanges, failedChange, isSending: unsentChanges.length > 0 && !failedChange };
};

export default useDelivery;
