import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openSession(session)`: the timer while the session runs, and its analysis afterward. */
const useOpenSession = () => {
  const navigation = useNavigation();
  return useCallback(
    ({ id, state }) =>
      navigation.navigate(state === 'running' ? 'Timer' : 'Session', { sessionId: id }),
    [navigation],
  );
};

export default useOpenSession;
