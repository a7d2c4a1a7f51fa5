import { MAX_LAP_MS, MIN_LAP_MS } from '../lapLimits';
import { hasAmbiguousColon, isIntegerText, parseTimeText } from './timeText';

/** Splits `ms`, which may be null, into the texts of the minutes and seconds inputs. */
export const formatLapTimeInput = (ms) => ({
  minutes: ms >= 60_000 ? String(Math.floor(ms / 60_000)) : '',
  seconds: ms === null ? '' : ((ms % 60_000) / 1000).toFixed(3),
});

/** Returns `{value}` in milliseconds, null for blank inputs, or `{errorMessage}`. */
export const parseLapTimeInput = (texts, minimumMs = MIN_LAP_MS) => {
  const minutes = texts.minutes.trim();
  const seconds = texts.seconds.trim();
  if (!minutes && !seconds) return { value: null };
  if (minutes && !isIntegerText(minutes)) return { errorMessage: 'Enter whole minutes.' };

  const secondsMs = parseTimeText(seconds || '0');
  if (secondsMs === null || hasAmbiguousColon(seconds)) {
    return { errorMessage: 'Enter the seconds, like 20.15.' };
  }
  if (!Number.isInteger(secondsMs)) return { errorMessage: 'Use at most 3 decimal places.' };
  if (Number(minutes) > 0 && secondsMs >= 60_000) {
    return { errorMessage: 'Enter less than 60 seconds, or clear the minutes.' };
  }

  const value = Number(minutes) * 60_000 + secondsMs;
  if (value < minimumMs) {
    return { errorMessage: `A lap can't be shorter than ${minimumMs / 1000} seconds.` };
  }
  if (value > MAX_LAP_MS) return { errorMessage: "A lap can't be longer than an hour." };
  return { value };
};
