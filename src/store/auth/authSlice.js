import { createSlice } from '@reduxjs/toolkit';

import { selectRecord } from '../records/recordSelectors';

// Shown until the user's record is pulled again after its stored copy was unreadable.
const FALLBACK_USER = { themePref: 'system', units: 'metric', currency: 'USD' };

const initialState = {
  // starting, startupFailed, signedOut or signedIn.
  status: 'starting',
  userId: null,
  deviceId: null,
  // Why the previous session ended, or why the start failed.
  errorCode: null,
  // The address of the user whose session the server ended, to prefill Sign-in.
  email: null,
};

const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (_, { payload }) => ({ ...initialState, ...payload, status: 'signedIn' }),
    signedOut: (_, { payload }) => ({ ...initialState, ...payload, status: 'signedOut' }),
    startupFailed: (_, { payload }) => ({ ...initialState, ...payload, status: 'startupFailed' }),
  },
});

export const { signedIn, signedOut, startupFailed } = authSlice.actions;

export const selectAuth = (state) => state.auth;

export const selectUser = (state) =>
  selectRecord(state, 'users', state.auth.userId) ?? FALLBACK_USER;

export default authSlice.reducer;
