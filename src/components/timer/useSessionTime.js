import useElapsedMs from './useElapsedMs';
import { describeSessionTime } from '../../domain/timer/timerFigures';
import { getRunStartMs } from '../../domain/timer/timerRules';

/** Returns `describeSessionTime` of a running session, and renders its component every second. */
const useSessionTime = (session) =>
  describeSessionTime(session.durationSeconds, useElapsedMs(getRunStartMs(session), 1000) / 1000);

export default useSessionTime;
