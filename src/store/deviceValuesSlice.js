import { createSlice } from '@reduxjs/toolkit';

/** Small values that are stored for this user on this device only, and removed at sign-out. */
const deviceValuesSlice = createSlice({
  name: 'deviceValues',
  initialState: {},
  reducers: {
    deviceValuesChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { deviceValuesChanged } = deviceValuesSlice.actions;

export const selectDeviceValue = (state, key) => state.deviceValues[key];

export default deviceValuesSlice.reducer;
