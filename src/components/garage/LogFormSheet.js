import { LOG_CATEGORIES } from '../../constants/garage';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { getToday } from '../../utils/dates';
import ChoiceField from '../forms/ChoiceField';
import DateField from '../forms/DateField';
import FieldRow from '../forms/FieldRow';
import MoneyField from '../forms/MoneyField';
import NumberField from '../forms/NumberField';
import TextField from '../forms/TextField';
import RecordFormSheet from '../modals/RecordFormSheet';

const LIMITS = RECORD_FIELDS.maintenanceLogs;

const LogFormSheet = ({ car, log, category, currency, onClose }) => (
  <RecordFormSheet
    title={log ? 'Edit log entry' : 'New log entry'}
    subtitle={car.name}
    table="maintenanceLogs"
    record={log}
    newRecordValues={{ carId: car.id, category, date: getToday() }}
    onClose={onClose}
  >
    <ChoiceField
      name="category"
      label="Category"
      options={LOG_CATEGORIES}
      isLabelHidden
      isScrollable
    />
    <TextField
      name="title"
      label="Title"
      limits={LIMITS.title}
      requiredMessage="Say what you did."
    />
    <DateField name="date" label="Date" />
    <FieldRow>
      <MoneyField name="cost" label="Cost" currency={currency} />
      <NumberField name="runMinutes" label="Run time" unit="min" limits={LIMITS.runMinutes} />
    </FieldRow>
    <TextField name="notes" label="Notes" limits={LIMITS.notes} multiline />
  </RecordFormSheet>
);

export default LogFormSheet;
