import * as fc from 'fast-check';

/** `exclusions` maps a lap's index to its `excluded` value. */
export const buildLaps = (lapTimesMs, exclusions = {}) =>
  lapTimesMs.map((ms, index) => ({
    id: `lap-${index}`,
    index,
    ms,
    excluded: exclusions[index] ?? null,
  }));

export const lapsArbitrary = fc
  .array(
    fc.record({
      ms: fc.integer({ min: 2000, max: 3_600_000 }),
      excluded: fc.constantFrom(null, null, true, false),
    }),
    { maxLength: 30, size: 'max' },
  )
  .map((laps) => laps.map((lap, index) => ({ ...lap, id: `lap-${index}`, index })));
