import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { deviceValuesChanged, selectDeviceValue } from '../store/deviceValuesSlice';

/** Like `useState`, for a JSON value that survives a restart and does not sync. */
const useDeviceValue = (key, defaultValue) => {
  const dispatch = useDispatch();
  const value = useSelector((state) => selectDeviceValue(state, key));
  const setValue = useCallback(
    (newValue) => {
      dispatch(deviceValuesChanged({ [key]: newValue }));
    },
    [dispatch, key],
  );

  return [value ?? defaultValue, setValue];
};

export default useDeviceValue;
