// The texts that the timer speaks. They are short, because the driver hears them while racing.
import { compareLastLap } from './timerFigures';
import { GRID_COUNTDOWN_SECONDS } from './timerRules';
import { formatLapTime } from '../../utils/lapTimes';
import { formatCount } from '../../utils/text';
import { computeResult } from '../lapAnalysis';

const SPOKEN_COUNTDOWN_SECONDS = 3;
const ANNOUNCED_SECONDS_LEFT = [240, 180, 120, 60, 30, 10];
const LONG_RUN_INTERVAL_SECONDS = 300;

const formatSpokenDuration = (totalSeconds) => {
  const minutes = Math.floor(totalSeconds / 60);
  const seconds = totalSeconds % 60;
  return [
    minutes > 0 && formatCount(minutes, 'minute'),
    seconds > 0 && formatCount(seconds, 'second'),
  ]
    .filter(Boolean)
    .join(' ');
};

// A speech engine reads "1:02.4" as a time of day.
const formatSpokenLapTime = (ms) => {
  const [seconds, minutes] = formatLapTime(ms, 1).split(':').reverse().map(Number);
  return minutes ? `${formatCount(minutes, 'minute')} ${seconds.toFixed(1)}` : seconds.toFixed(1);
};

const getLapAnnouncement = (laps) => {
  const { lastMs, isNewBest } = compareLastLap(laps);
  return `${formatSpokenLapTime(lastMs)}${isNewBest ? ', best lap' : ''}`;
};

/** Returns the text for a tap with `outcome`, given the run after it. Null for a silent outcome. */
export const getTapAnnouncement = (outcome, { session, laps }) => {
  if (outcome === 'lap') return getLapAnnouncement(laps);
  if (outcome === 'restarted') return 'New lap started';
  if (outcome !== 'finished') return null;

  const { lapCount, totalMs } = computeResult(session, laps);
  const totalTime = formatSpokenDuration(Math.floor(totalMs / 1000));
  return `${getLapAnnouncement(laps)}. Finished, ${formatCount(lapCount, 'lap')} in ${totalTime}`;
};

const getCountdownAnnouncement = (secondsToStart) => {
  if (secondsToStart === GRID_COUNTDOWN_SECONDS) return `Start in ${secondsToStart} seconds`;
  if (secondsToStart === 0) return 'Go';
  return secondsToStart <= SPOKEN_COUNTDOWN_SECONDS ? String(secondsToStart) : null;
};

const getTimeLeftAnnouncement = (secondsLeft) => {
  if (secondsLeft === 0) return 'Time is up. Finish this lap';
  const isAnnounced =
    ANNOUNCED_SECONDS_LEFT.includes(secondsLeft) || secondsLeft % LONG_RUN_INTERVAL_SECONDS === 0;
  return isAnnounced ? `${formatSpokenDuration(secondsLeft)} left` : null;
};

/** Returns the text for the whole second `elapsedSeconds` of a run, or null. */
export const getTimedAnnouncement = (
  { durationSeconds, isGridStart, fuelIntervalSeconds },
  elapsedSeconds,
) => {
  if (elapsedSeconds <= 0) return isGridStart ? getCountdownAnnouncement(-elapsedSeconds) : null;
  const secondsLeft = (durationSeconds ?? Infinity) - elapsedSeconds;
  if (secondsLeft < 0) return null;

  const isFuelDue =
    fuelIntervalSeconds !== null && elapsedSeconds % fuelIntervalSeconds === 0 && secondsLeft > 0;
  const texts = [
    isFuelDue && 'Pit for fuel',
    durationSeconds !== null && getTimeLeftAnnouncement(secondsLeft),
  ];
  return texts.filter(Boolean).join('. ') || null;
};
