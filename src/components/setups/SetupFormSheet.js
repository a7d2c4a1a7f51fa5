import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { useDispatch } from 'react-redux';

import RatingCard from './RatingCard';
import SetupValueFields from './SetupValueFields';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { applySetupInputs, buildSetupInputs } from '../../domain/setupInputs';
import useCarSetups from '../../hooks/useCarSetups';
import useUnits from '../../hooks/useUnits';
import { getDefaultFields, saveRecord } from '../../store/records/recordThunks';
import TextField from '../forms/TextField';
import FormSheet from '../modals/FormSheet';

const LIMITS = RECORD_FIELDS.setups;

/** Edits `setup`, or creates a setup of `car` from `newRecordValues`, then calls `onSaved(id)`. */
const SetupFormSheet = ({ car, setup, newRecordValues, onSaved, onClose }) => {
  const dispatch = useDispatch();
  const carSetups = useCarSetups(car.id);
  const { name, rating, notes, values } = setup ?? {
    ...getDefaultFields('setups'),
    ...newRecordValues,
  };
  // Fixed while the form is open, because another device can change the setup and the units.
  const [units] = useState(useUnits());
  const [initialSetup] = useState(setup);
  const [initialInputs] = useState(() => buildSetupInputs(values, units, carSetups[0]?.values));

  const handleSave = ({ inputs, ...fields }) => {
    const newValues = applySetupInputs(values, { initialInputs, inputs, units });
    const id = dispatch(
      saveRecord('setups', initialSetup, { ...fields, carId: car.id, values: newValues }),
    );
    onSaved?.(id);
  };

  return (
    <FormSheet
      title={setup ? 'Edit setup' : 'New setup'}
      subtitle={car.name}
      defaultValues={{ name, rating, notes, inputs: initialInputs }}
      onSave={handleSave}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        placeholder="Dry, high grip"
        hint="Only the name is required."
        limits={LIMITS.name}
        requiredMessage="Give the setup a name."
      />
      <SetupValueFields units={units} earlierSetups={carSetups} />
      <TextField
        name="notes"
        label="Notes"
        placeholder="How did the car feel?"
        limits={LIMITS.notes}
        multiline
      />
      <Controller
        name="rating"
        render={({ field }) => <RatingCard rating={field.value} onChange={field.onChange} />}
      />
    </FormSheet>
  );
};

export default SetupFormSheet;
