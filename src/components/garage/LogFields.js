import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';

import PartsField from './PartsField';
import { LOG_CATEGORIES } from '../../constants/garage';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { listPartSuggestions, listTitleSuggestions } from '../../domain/garage/logValues';
import { formatMinutes, sumSessionMinutesOnDate } from '../../domain/garage/runTime';
import { useRecordsByField } from '../../hooks/useRecords';
import { selectUser } from '../../store/auth/authSlice';
import { selectLogsByRelevance } from '../../store/garage/garageSelectors';
import ChoiceField from '../forms/ChoiceField';
import DateField from '../forms/DateField';
import FieldRow from '../forms/FieldRow';
import MoneyField from '../forms/MoneyField';
import NumberField from '../forms/NumberField';
import PhotoField from '../forms/PhotoField';
import SuggestionField from '../forms/SuggestionField';
import TextField from '../forms/TextField';
import Notice from '../ui/Notice';

const LIMITS = RECORD_FIELDS.maintenanceLogs;

const SessionMinutesNotice = ({ carId }) => {
  const date = useWatch({ name: 'date' });
  const sessions = useRecordsByField('timingSessions', 'carId', carId);
  const minutes = useMemo(() => sumSessionMinutesOnDate(sessions, date), [sessions, date]);
  if (minutes === 0) return null;

  return (
    <Notice tone="info" icon={faStopwatch}>
      {`This day's sessions already added ${formatMinutes(minutes)}. Enter only extra run time.`}
    </Notice>
  );
};

const LogFields = ({ car, afterTitle }) => {
  const { currency } = useSelector(selectUser);
  const sortedLogs = useSelector((state) => selectLogsByRelevance(state, car.id));
  const category = useWatch({ name: 'category' });
  const suggestions = useMemo(
    () => ({
      titles: listTitleSuggestions({ sortedLogs, car, category }),
      parts: listPartSuggestions({ sortedLogs, category }),
    }),
    [sortedLogs, car, category],
  );

  return (
    <>
      <ChoiceField name="category" label="Category" options={LOG_CATEGORIES} isLabelHidden />
      <SuggestionField
        name="title"
        label="Title"
        limits={LIMITS.title}
        suggestions={suggestions.titles}
        requiredMessage="Say what you did."
      />
      {afterTitle}
      <DateField name="date" label="Date" />
      <FieldRow>
        <MoneyField name="cost" label="Cost" currency={currency} />
        <NumberField name="runMinutes" label="Run time" unit="min" limits={LIMITS.runMinutes} />
      </FieldRow>
      <SessionMinutesNotice carId={car.id} />
      <PartsField suggestions={suggestions.parts} />
      <TextField name="notes" label="Notes" limits={LIMITS.notes} multiline />
      <PhotoField name="photoPaths" label="Photos" maxCount={LIMITS.photoPaths.maxItems} />
    </>
  );
};

export default LogFields;
