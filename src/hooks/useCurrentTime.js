import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the wall time in milliseconds, updated every 30 s and on return to the foreground. */
const useCurrentTime = () => {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTimeMs(Date.now());
    const interval = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, []);

  return currentTimeMs;
};

export default useCurrentTime;
