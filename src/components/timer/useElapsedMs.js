import { useEffect, useState } from 'react';

import useTimerClock from './useTimerClock';

/**
 * Returns the time since `startTimeMs`, rounded down to a multiple of `stepMs`. It renders its
 * component at every step, so call it only in a component that shows nothing else.
 */
const useElapsedMs = (startTimeMs, stepMs) => {
  const timerClock = useTimerClock();
  const [timeMs, setTimeMs] = useState(timerClock.getTimeMs);

  useEffect(() => {
    let timeout;
    const updateTime = () => {
      const currentTimeMs = timerClock.getTimeMs();
      const nextStep = Math.floor((currentTimeMs - startTimeMs) / stepMs) + 1;
      setTimeMs(currentTimeMs);
      timeout = setTimeout(updateTime, startTimeMs + nextStep * stepMs - currentTimeMs);
    };
    updateTime();
    return () => clearTimeout(timeout);
  }, [timerClock, startTimeMs, stepMs]);

  return Math.floor((timeMs - startTimeMs) / stepMs) * stepMs;
};

export default useElapsedMs;
