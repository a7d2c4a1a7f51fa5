import { useFormState, useWatch } from 'react-hook-form';

import RECORD_FIELDS from '../../constants/recordFields.json';
import Card from '../cards/Card';
import ChoiceField from '../forms/ChoiceField';
import DateTimeField from '../forms/DateTimeField';
import NumberField from '../forms/NumberField';
import SwitchField from '../forms/SwitchField';

const LIMITS = RECORD_FIELDS.reminders;
const LABELS_BY_TYPE = { none: 'Never', date: 'On a date', runTime: 'After run time' };

/** Edits the form's `trigger`, as one of `types`. */
const TriggerFields = ({ types, runTimeHint }) => {
  const type = useWatch({ name: 'trigger.type' });
  const { defaultValues } = useFormState({ name: 'trigger' });

  // An overdue reminder keeps its date when another field is edited.
  const validateDueAt = (dueAt) =>
    dueAt === defaultValues.trigger.dueAt ||
    Date.parse(dueAt) > Date.now() ||
    'Choose a time in the future.';

  return (
    <Card>
      {types.length > 1 && (
        <ChoiceField
          name="trigger.type"
          label="Remind me"
          options={types.map((value) => ({ value, label: LABELS_BY_TYPE[value] }))}
        />
      )}
      {type === 'date' && (
        <>
          <DateTimeField name="trigger.dueAt" label="Due" validate={validateDueAt} />
          <NumberField
            name="trigger.repeatDays"
            label="Repeat every"
            placeholder="Doesn't repeat"
            unit="days"
            limits={LIMITS.repeatDays}
          />
        </>
      )}
      {type === 'runTime' && (
        <>
          <NumberField
            name="trigger.intervalMinutes"
            label="Due after"
            unit="min"
            hint={runTimeHint}
            limits={LIMITS.repeatRunMinutes}
            requiredMessage="Enter the minutes of run time."
          />
          <SwitchField name="trigger.isRepeating" label="Repeat" hint="Starts again when done" />
        </>
      )}
    </Card>
  );
};

export default TriggerFields;
