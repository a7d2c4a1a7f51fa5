import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { useRecord } from './useRecords';
import { computeResult } from '../domain/lapAnalysis';
import { getSessionVenue } from '../domain/sessionHistory';
import { selectSessionAnalysis, selectSessionLaps } from '../store/sessionSelectors';

/** Returns the report of `session`: its laps, figures and result, and the records it refers to. */
const useSessionReport = (session) => {
  const laps = useSelector((state) => selectSessionLaps(state, session.id));
  const analysis = useSelector((state) => selectSessionAnalysis(state, session.id));
  const event = useRecord('raceEvents', session.eventId);
  const car = useRecord('cars', session.carId);

  return useMemo(
    () => ({
      session,
      laps,
      analysis,
      result: computeResult(session, laps),
      event,
      car,
      venue: getSessionVenue(session, event),
    }),
    [session, laps, analysis, event, car],
  );
};

export default useSessionReport;
