import { weakMapMemoize } from '@reduxjs/toolkit';

import { useServices } from '../../contexts/ServicesContext';
import { createTimerClock } from '../../domain/timer/timerClock';

const getTimerClock = weakMapMemoize(createTimerClock);

/** Returns the app's one timer clock. TimerEffects keeps it aligned. */
const useTimerClock = () => getTimerClock(useServices().clock);

export default useTimerClock;
