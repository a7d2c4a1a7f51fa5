import { sort } from 'd3-array';
import { parseISO } from 'date-fns/parseISO';
import { useFormContext, useWatch } from 'react-hook-form';
import { useStore } from 'react-redux';

import RECORD_FIELDS from '../../../constants/recordFields.json';
import { useRecordsByField } from '../../../hooks/useRecords';
import { selectRecord } from '../../../store/records/recordSelectors';
import DateTimeField from '../../forms/DateTimeField';
import SuggestionField from '../../forms/SuggestionField';
import TextField from '../../forms/TextField';
import RecordFormSheet from '../../modals/RecordFormSheet';

const LIMITS = RECORD_FIELDS.clubEvents;

const buildDefaultTimes = (date) => ({
  startsAt: parseISO(`${date}T09:00`).toISOString(),
  endsAt: parseISO(`${date}T17:00`).toISOString(),
});

const listRecentPlaces = (events) =>
  sort(events, (event) => event.createdAt)
    .reverse()
    .map((event) => event.place)
    .filter(Boolean);

const EventTimeFields = () => {
  const { setValue } = useFormContext();
  const [startsAt, endsAt] = useWatch({ name: ['startsAt', 'endsAt'] });

  const keepDuration = (newStartsAt) => {
    const durationMs = Math.max(Date.parse(endsAt) - Date.parse(startsAt), 0);
    const newEndsAt = new Date(Date.parse(newStartsAt) + durationMs).toISOString();
    setValue('endsAt', newEndsAt, { shouldValidate: true });
  };

  return (
    <>
      <DateTimeField name="startsAt" label="Start" onChange={keepDuration} />
      <DateTimeField
        name="endsAt"
        label="End"
        validate={(value, values) => value >= values.startsAt || "It can't end before it starts."}
      />
    </>
  );
};

/** Edits `event`, or creates one on `date`. `onSaved` receives the saved event. */
const ClubEventFormSheet = ({ clubId, event, date, onSaved, onClose }) => {
  const store = useStore();
  const events = useRecordsByField('clubEvents', 'clubId', clubId);

  return (
    <RecordFormSheet
      title={event ? 'Edit event' : 'New event'}
      table="clubEvents"
      record={event}
      newRecordValues={date && { clubId, ...buildDefaultTimes(date) }}
      onSaved={(id) => onSaved?.(selectRecord(store.getState(), 'clubEvents', id))}
      onClose={onClose}
    >
      <TextField
        name="title"
        label="Title"
        placeholder="Club race, round 1"
        limits={LIMITS.title}
        requiredMessage="Give the event a title."
      />
      <EventTimeFields />
      <SuggestionField
        name="place"
        label="Place"
        limits={LIMITS.place}
        suggestions={listRecentPlaces(events)}
      />
    </RecordFormSheet>
  );
};

export default ClubEventFormSheet;
