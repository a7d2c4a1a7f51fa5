import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import CarSetupFields from './CarSetupFields';
import SessionResultFields from './SessionResultFields';
import VenueField from './VenueField';
import { SESSION_TYPES } from '../../constants/racing';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { computeRunMinutes } from '../../domain/timingSessions';
import { useRecords } from '../../hooks/useRecords';
import { updateRecord } from '../../store/records/recordThunks';
import { selectSessionLaps } from '../../store/sessionSelectors';
import ChoiceField from '../forms/ChoiceField';
import DateTimeField from '../forms/DateTimeField';
import TextField from '../forms/TextField';
import FormSheet from '../modals/FormSheet';

/** Edits a session. Its copy of the setup's values is replaced only when another setup is chosen. */
const SessionFormSheet = ({ session, onClose }) => {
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
    dispatch(updateRecord('timingSessions', initialSession, fields));
  };

  return (
    <FormSheet
      title="Edit session"
      defaultValues={{ ...initialSession, isRunTimeCounted: initialSession.runMinutes !== null }}
      onSave={handleSave}
      onClose={onClose}
    >
      <TextField
        name="label"
        label="Name"
        limits={RECORD_FIELDS.timingSessions.label}
        requiredMessage="Give the session a name."
      />
      <ChoiceField name="sessionType" label="Type" options={SESSION_TYPES} />
      {session.state === 'finished' && <DateTimeField name="startedAt" label="Start" />}
      {!session.eventId && <VenueField />}
      <CarSetupFields />
      <SessionResultFields runMinutes={runMinutes} />
    </FormSheet>
  );
};

export default SessionFormSheet;
