// Classifies column headings. Every test takes the result of `normalizeHeading`.
const LAP_TIME =
  /^(laptimes?|lapduration|rundenzeit|rondetijd|tempsautour|tempogiro|tiempodevuelta)(in)?(s|secs?|seconds|ms|milliseconds|mm?ss+)?$/;
const UNSPECIFIC_TIME =
  /^(times?|duration|seconds|zeit|tijd|temps|tempo|tiempo)(in)?(s|secs?|seconds|ms)?$/;
const LAP_NUMBER = /^(laps?|lap(#|no|nr|num|number|index)|#|no|nr|runde|ronde|tour|giro|vuelta)$/;
const RUN_NAME = /^(driver|drivername|name|pilot|car|transponder|session|heat|run|race)$/;
const CUMULATIVE_TIME = /total|cumulative|elapsed|overall/;
const BEST_LAP = /^(best|fastest)(lap|time|laptime)?$/;

/** Converts "Lap Time (s)" to "laptimes". */
export const normalizeHeading = (text) => text.toLowerCase().replace(/[^a-z\d#]/g, '');

export const isLapTimeHeading = (heading) => LAP_TIME.test(heading);

/** A column such as "Time" holds lap times in some files and running totals in others. */
export const isUnspecificTimeHeading = (heading) => UNSPECIFIC_TIME.test(heading);

export const isMillisecondsHeading = (heading) => /(ms|milliseconds)$/.test(heading);

export const isLapNumberHeading = (heading) => LAP_NUMBER.test(heading);

export const isRunNameHeading = (heading) => RUN_NAME.test(heading);

export const isCumulativeHeading = (heading) => CUMULATIVE_TIME.test(heading);

/** Returns whether `headings` belong to a table with a row per driver rather than per lap. */
export const areResultHeadings = (headings) =>
  headings.includes('lapstime') ||
  (headings.includes('laps') && headings.some((heading) => BEST_LAP.test(heading)));
