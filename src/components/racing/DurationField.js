import { DURATION_MINUTES } from '../../domain/timingSessions';
import { formatCount } from '../../utils/text';
import SelectField from '../forms/SelectField';

const DURATIONS = DURATION_MINUTES.map((minutes) => ({
  value: minutes * 60,
  label: formatCount(minutes, 'minute'),
}));

/** Holds `durationSeconds`, which is null for an open-ended session. */
const DurationField = ({ onChange }) => (
  <SelectField
    name="durationSeconds"
    label="Length"
    options={DURATIONS}
    noneLabel="No limit"
    onChange={onChange}
  />
);

export default DurationField;
