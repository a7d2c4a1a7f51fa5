import CarSetupFields from './CarSetupFields';
import DurationField from './DurationField';
import SessionRecordSheet from './SessionRecordSheet';
import VenueField from './VenueField';
import { SESSION_TYPES } from '../../constants/racing';
import RECORD_FIELDS from '../../constants/recordFields.json';
import ChoiceField from '../forms/ChoiceField';
import DateTimeField from '../forms/DateTimeField';
import TextField from '../forms/TextField';

const SessionFormSheet = ({ session, onClose }) => (
  <SessionRecordSheet title="Edit session" session={session} onClose={onClose}>
    <TextField
      name="label"
      label="Name"
      limits={RECORD_FIELDS.timingSessions.label}
      requiredMessage="Give the session a name."
    />
    <ChoiceField name="sessionType" label="Type" options={SESSION_TYPES} />
    {session.state === 'finished' && <DateTimeField name="startedAt" label="Start" />}
    <DurationField />
    {!session.eventId && <VenueField />}
    <CarSetupFields />
  </SessionRecordSheet>
);

export default SessionFormSheet;
