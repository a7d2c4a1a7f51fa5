import { weakMapMemoize } from '@reduxjs/toolkit';

import { useRecordsByField } from './useRecords';
import { sortSetupsNewestFirst } from '../domain/setups';

const sortSetups = weakMapMemoize(sortSetupsNewestFirst);

/** Returns a car's setups, newest first. */
const useCarSetups = (carId) => sortSetups(useRecordsByField('setups', 'carId', carId));

export default useCarSetups;
