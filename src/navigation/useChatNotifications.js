import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import useNotificationTaps from './useNotificationTaps';
import { useServices } from '../contexts/ServicesContext';
import { selectUser } from '../store/auth/authSlice';
import { selectClubs } from '../store/club/clubSelectors';
import { showClub, showClubSection } from '../store/club/clubThunks';
import { selectSyncState } from '../store/sync/syncSlice';
import { syncNow } from '../store/sync/syncThunks';

// A token needs no permission, so pushes start as soon as the user grants it in system settings.
const selectShouldRegister = (state) =>
  selectClubs(state).length > 0 &&
  selectUser(state).chatNotifications &&
  !selectSyncState(state).isOffline;

/** Registers a club member's device for push, and opens the chat of a tapped notification. */
const useChatNotifications = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { push } = useServices();
  const shouldRegister = useSelector(selectShouldRegister);

  useEffect(() => {
    // Chat arrives live without push. The next start or reconnection registers again.
    if (shouldRegister) push.register().catch(() => {});
  }, [push, shouldRegister]);

  const subscribeToTaps = useCallback(
    (listener) =>
      push.onMessage((message) => {
        dispatch(syncNow());
        if (message.isTapped) listener(message);
      }),
    [dispatch, push],
  );

  useNotificationTaps(subscribeToTaps, ({ clubId }) => {
    dispatch(showClub(clubId));
    dispatch(showClubSection('chat'));
    navigation.navigate('Home', { screen: 'Club' }, { pop: true });
  });
};

export default useChatNotifications;
