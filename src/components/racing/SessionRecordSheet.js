import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import SessionResultFields from './SessionResultFields';
import { computeRunMinutes } from '../../domain/timingSessions';
import { useRecords } from '../../hooks/useRecords';
import { updateRecord } from '../../store/records/recordThunks';
import { withReminderCorrections } from '../../store/reminders/withReminderCorrections';
import { selectSessionLaps } from '../../store/sessionSelectors';
import FormSheet from '../modals/FormSheet';

/**
 * A FormSheet that edits `session`: the fields in `children`, then those of the result. The copy of
 * the setup's values is replaced only when another car or setup is chosen.
 */
const SessionRecordSheet = ({ session, children, ...sheetProps }) => {
  const dispatch = useDispatch();
  const [initialSession] = useState(session);
  const setups = useRecords('setups');
  const laps = useSelector((state) => selectSessionLaps(state, session.id));
  const runMinutes = computeRunMinutes(session, laps);

  const handleSave = ({ isRunTimeCounted, ...values }) => {
    const fields = { ...values, runMinutes: isRunTimeCounted ? runMinutes : null };
    if (values.setupId !== initialSession.setupId || values.carId !== initialSession.carId) {
      fields.setupValues = setups.find(({ id }) => id === values.setupId)?.values ?? null;
    }
    dispatch(withReminderCorrections(updateRecord('timingSessions', initialSession, fields)));
  };

  return (
    <FormSheet
      defaultValues={{ ...initialSession, isRunTimeCounted: initialSession.runMinutes !== null }}
      onSave={handleSave}
      {...sheetProps}
    >
      {children}
      <SessionResultFields runMinutes={runMinutes} />
    </FormSheet>
  );
};

export default SessionRecordSheet;
