const clock = {
  getWallTimeMs: () => Date.now(),
  /** Shares its origin with touch timestamps. It stops in deep sleep and resets on reboot. */
  getMonotonicTimeMs: () => performance.now(),
};

export default clock;
