import { useFormContext, useWatch } from 'react-hook-form';

import CarSetupFields from './CarSetupFields';
import VenueField from './VenueField';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { shiftEndDate } from '../../domain/raceEvents';
import { useRecords } from '../../hooks/useRecords';
import { getToday } from '../../utils/dates';
import DateField from '../forms/DateField';
import TextField from '../forms/TextField';
import RecordFormSheet from '../modals/RecordFormSheet';

const validateEndDate = (endDate, { startDate }) =>
  endDate >= startDate || "The event can't end before it starts.";

const EventDateFields = () => {
  const { setValue } = useFormContext();
  const [startDate, endDate] = useWatch({ name: ['startDate', 'endDate'] });

  const handleStartDateChange = (newStartDate) =>
    setValue('endDate', shiftEndDate({ startDate, endDate }, newStartDate), {
      shouldValidate: true,
    });

  return (
    <>
      <DateField name="startDate" label="First day" onChange={handleStartDateChange} />
      <DateField name="endDate" label="Last day" validate={validateEndDate} />
    </>
  );
};

const RaceEventFormSheet = ({ event, onSaved, onClose }) => {
  const cars = useRecords('cars');

  return (
    <RecordFormSheet
      title={event ? 'Edit event' : 'New event'}
      table="raceEvents"
      record={event}
      newRecordValues={{
        startDate: getToday(),
        endDate: getToday(),
        carId: cars.length === 1 ? cars[0].id : null,
      }}
      onSaved={onSaved}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        limits={RECORD_FIELDS.raceEvents.name}
        autoCapitalize="words"
        requiredMessage="Give the event a name."
      />
      <VenueField />
      <EventDateFields />
      <CarSetupFields />
    </RecordFormSheet>
  );
};

export default RaceEventFormSheet;
