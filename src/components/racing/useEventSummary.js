import { shallowEqual, useSelector } from 'react-redux';

import { computeChecklistProgress } from '../../domain/checklists';
import { findBestResult, findFinalPosition } from '../../domain/raceEvents';
import { formatPosition } from '../../domain/timingSessions';
import useChecklistItems from '../../hooks/useChecklistItems';
import { useRecordsByField } from '../../hooks/useRecords';
import { selectSessionLaps } from '../../store/sessionSelectors';
import { formatResult } from '../../utils/lapTimes';

/** Returns what the Racing list shows of an event. Each value is falsy when there is none. */
const useEventSummary = (event) => {
  const items = useChecklistItems({ eventId: event.id });
  const sessions = useRecordsByField('timingSessions', 'eventId', event.id);
  const sessionLaps = useSelector(
    (state) => sessions.map(({ id }) => selectSessionLaps(state, id)),
    shallowEqual,
  );
  const bestResult = findBestResult(event, sessions, sessionLaps);

  return {
    checklistProgress: items.length > 0 ? computeChecklistProgress(items) : undefined,
    resultText: bestResult && formatResult(bestResult),
    positionText: formatPosition(findFinalPosition(sessions, bestResult?.carId)),
  };
};

export default useEventSummary;
