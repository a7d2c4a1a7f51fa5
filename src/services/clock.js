const clock = {
  getWallTimeMs: () => Date.now(),
  /**
   * Shares its origin with touch timestamps: both read `mach_absolute_time` on iOS and
   * `CLOCK_MONOTONIC` on Android. It stops in deep sleep and resets on reboot.
   */
  getMonotonicTimeMs: () => performance.now(),
};

export default clock;
