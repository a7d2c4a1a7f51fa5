// Times use a decimal point in every locale, as race control prints them.
const MINUS_SIGN = '−';

export const MISSING_FIGURE = '–';

/** Formats a duration as "19.214" or "5:18.652". Null gives a dash. */
export const formatLapTime = (ms, decimalCount = 3) => {
  if (ms === null) return MISSING_FIGURE;
  const unitMs = 10 ** (3 - decimalCount);
  const roundedMs = Math.round(ms / unitMs) * unitMs;
  const minutes = Math.floor(roundedMs / 60_000);
  const seconds = (roundedMs % 60_000) / 1000;
  const secondsText = seconds.toFixed(decimalCount);
  return minutes === 0 ? secondsText : `${minutes}:${seconds < 10 ? '0' : ''}${secondsText}`;
};

/** Formats a difference as "+0.388" or "−0.163". */
export const formatLapGap = (ms) => `${ms < 0 ? MINUS_SIGN : '+'}${formatLapTime(Math.abs(ms))}`;

/** Formats a result as "15/5:18.652". */
export const formatResult = ({ lapCount, totalMs }, decimalCount = 3) => {
  const time = formatLapTime(totalMs, decimalCount);
  const minutesPrefix = time.includes(':') ? '' : `0:${Number(time) < 10 ? '0' : ''}`;
  return `${lapCount}/${minutesPrefix}${time}`;
};

/** Rounds to three decimals and then to two, which reproduces LiveRC: 94.3148 gives "94.32%". */
export const formatConsistency = (percent) => {
  if (percent === null) return MISSING_FIGURE;
  const thousandths = Math.round(percent * 1000);
  return `${(Math.round(thousandths / 10) / 100).toFixed(2)}%`;
};

/** Formats a round value on a chart's axis as "20s" or "19.5s". */
export const formatLapTimeTick = (ms) => `${ms / 1000}s`;
