/**
 * Reads the monotonic `clock` as wall time in whole milliseconds. A change of the wall clock has
 * no effect until the next alignment, which is needed after sleep because the monotonic clock stops.
 */
export const createTimerClock = (clock) => {
  const measureOffsetMs = () => clock.getWallTimeMs() - clock.getMonotonicTimeMs();
  let offsetMs = measureOffsetMs();

  const convertTimestamp = (monotonicTimeMs) => Math.round(monotonicTimeMs + offsetMs);

  return {
    alignWithWallClock: () => {
      offsetMs = measureOffsetMs();
    },
    convertTimestamp,
    getTimeMs: () => convertTimestamp(clock.getMonotonicTimeMs()),
  };
};
