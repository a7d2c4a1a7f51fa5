import { combineReducers, configureStore, isAnyOf } from '@reduxjs/toolkit';

import authReducer, { signedOut, startupFailed } from './auth/authSlice';
import { handleRefusedRefresh } from './auth/authThunks';
import deviceValuesReducer from './deviceValuesSlice';
import recordsReducer from './records/recordsReducer';
import syncReducer from './sync/syncSlice';
import { createUserSession } from './userSession';

const appReducer = combineReducers({
  auth: authReducer,
  deviceValues: deviceValuesReducer,
  records: recordsReducer,
  sync: syncReducer,
});

const isSessionEnd = isAnyOf(signedOut, startupFailed);

const rootReducer = (state, action) => appReducer(isSessionEnd(action) ? undefined : state, action);

/** Thunks receive `services` and the `userSession` as their third argument. */
export const createAppStore = (services) => {
  const userSession = createUserSession({ getStore: () => store, services });
  const store = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, userSession } },
        // Both checks visit every record after every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  services.api.setSessionEndListener((code) => store.dispatch(handleRefusedRefresh(code)));
  return store;
};
