import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import AddLapsFields from './AddLapsFields';
import { buildPreview } from './importPreview';
import {
  buildSessionFields,
  computeRunMinutes,
  getDefaultCarAndSetup,
} from '../../domain/timingSessions';
import { useRecords } from '../../hooks/useRecords';
import { appendImportedLaps, insertImportedSession } from '../../store/lapThunks';
import {
  selectFinishedSessions,
  selectSessionLaps,
  selectVenueOfDay,
} from '../../store/sessionSelectors';
import { getToday } from '../../utils/dates';
import FormSheet from '../modals/FormSheet';

const EMPTY_SOURCE = { text: '', attachment: null, runIndex: 0, gridStartChoice: null };
const EMPTY_TARGET = { firstCrossingMs: null, firstCrossingIsLap: false, laps: [] };

const getDefaultStart = (event) =>
  event && event.endDate < getToday() ? parseISO(`${event.endDate}T12:00`) : new Date();

const useNewSessionValues = (event, timerOptions) => {
  const cars = useRecords('cars');
  const setups = useRecords('setups');
  const [previousChoice] = useSelector(selectFinishedSessions);
  const venue = useSelector((state) => selectVenueOfDay(state, getToday()));

  return {
    sessionType: 'practice',
    startedAt: getDefaultStart(event).toISOString(),
    durationSeconds: null,
    isDurationChosen: Boolean(timerOptions?.durationSeconds),
    venue,
    finishPosition: null,
    notes: null,
    isRunTimeCounted: true,
    ...getDefaultCarAndSetup({ event, previousChoice, cars, setups }),
    ...timerOptions,
  };
};

/**
 * Takes typed or pasted text or a file, and previews its laps. Save appends them to `session`, or
 * else creates a session, with `event` and `timerOptions` if given. It then calls `onSaved(id)`.
 */
const AddLapsSheet = ({ session, event, timerOptions, onSaved, onClose }) => {
  const dispatch = useDispatch();
  const sessions = useRecords('timingSessions');
  const setups = useRecords('setups');
  const laps = useSelector((state) => session && selectSessionLaps(state, session.id));
  const newSessionValues = useNewSessionValues(event, timerOptions);
  // Fixed at opening, or the closing sheet would preview the saved laps twice.
  const [target] = useState(session ? { ...session, laps } : EMPTY_TARGET);
  const [defaultValues] = useState(() => ({
    ...EMPTY_SOURCE,
    ...(session ? { sessionType: session.sessionType } : newSessionValues),
  }));

  const buildNewSession = (values, plan) => {
    const setup = setups.find(({ id }) => id === values.setupId);
    return {
      ...buildSessionFields({ ...values, event, setup }, sessions),
      durationSeconds: values.durationSeconds,
      finishPosition: values.finishPosition,
      notes: values.notes,
      runMinutes: values.isRunTimeCounted ? computeRunMinutes(plan.firstCrossing, plan.laps) : null,
    };
  };

  const handleSave = (values) => {
    const { plan } = buildPreview(values, target);
    const sessionId = dispatch(
      session
        ? appendImportedLaps(session, plan)
        : insertImportedSession(buildNewSession(values, plan), plan),
    );
    onSaved?.(sessionId);
  };

  return (
    <FormSheet
      title="Add laps"
      subtitle={session?.label ?? event?.name ?? 'New session'}
      defaultValues={defaultValues}
      onSave={handleSave}
      onClose={onClose}
    >
      <AddLapsFields target={target} isNewSession={!session} hasEvent={Boolean(event)} />
    </FormSheet>
  );
};

export default AddLapsSheet;
