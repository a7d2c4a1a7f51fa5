import { sort } from 'd3-array';
import { useFormContext, useWatch } from 'react-hook-form';

import { useRecords, useRecordsByField } from '../../hooks/useRecords';
import SelectField from '../forms/SelectField';

const buildOptions = (records) =>
  sort(records, ({ createdAt }) => createdAt).map(({ id, name }) => ({ value: id, label: name }));

/** Holds `carId` and `setupId`. Each field is shown once there is something to choose. */
const CarSetupFields = () => {
  const { setValue } = useFormContext();
  const cars = useRecords('cars');
  const setups = useRecordsByField('setups', 'carId', useWatch({ name: 'carId' }));

  return (
    <>
      {cars.length > 0 && (
        <SelectField
          name="carId"
          label="Car"
          options={buildOptions(cars)}
          noneLabel="No car"
          onChange={() => setValue('setupId', null)}
        />
      )}
      {setups.length > 0 && (
        <SelectField
          name="setupId"
          label="Setup"
          options={buildOptions(setups).reverse()}
          noneLabel="No setup"
        />
      )}
    </>
  );
};

export default CarSetupFields;
