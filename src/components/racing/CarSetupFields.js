import { sort } from 'd3-array';
import { Fragment } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import useCarSetups from '../../hooks/useCarSetups';
import { useRecords } from '../../hooks/useRecords';
import FieldRow from '../forms/FieldRow';
import SelectField from '../forms/SelectField';

const convertToOption = ({ id, name }) => ({ value: id, label: name });

/** Holds `carId` and `setupId`. Each field is shown once there is something to choose. */
const CarSetupFields = ({ isInline = false }) => {
  const { setValue } = useFormContext();
  const cars = useRecords('cars');
  const setups = useCarSetups(useWatch({ name: 'carId' }));
  const Container = isInline ? FieldRow : Fragment;
  if (cars.length === 0) return null;

  return (
    <Container>
      <SelectField
        name="carId"
        label="Car"
        options={sort(cars, ({ createdAt }) => createdAt).map(convertToOption)}
        noneLabel="No car"
        onChange={() => setValue('setupId', null)}
      />
      {setups.length > 0 && (
        <SelectField
          name="setupId"
          label="Setup"
          options={setups.map(convertToOption)}
          noneLabel="No setup"
        />
      )}
    </Container>
  );
};

export default CarSetupFields;
