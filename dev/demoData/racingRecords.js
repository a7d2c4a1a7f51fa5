import { buildLapRecords, buildRecord } from '../recordFactory';
import { distributeOverSeasons, getPastDate, getPastInstant } from './relativeDates';

const VENUES = ['Valley Raceway', 'Northside Arena'];
const EVENT_NAMES = ['Spring Cup', 'Indoor Series', 'Regional Round', 'Club Championship'];
const CHECKLIST = ['Fit transponder', 'Charge receiver pack', 'Glue spare tires'];
const EVENT_SESSIONS = [
  { label: 'Practice', sessionType: 'practice' },
  { label: 'Qualifier 1', sessionType: 'qualifier' },
  { label: 'Qualifier 2', sessionType: 'qualifier' },
  { label: 'Final', sessionType: 'final', finishPosition: 3 },
];
const RUN_SECONDS = 360;
const LAPS_PER_SESSION = 20;

/** Returns laps with occasional mistakes, scaled so that the last one ends after the buzzer. */
const buildLapTimes = (random) => {
  const weights = Array.from({ length: LAPS_PER_SESSION }, () => {
    const mistake = random.getBoolean(0.1) ? random.getFraction() * 0.3 : 0;
    return 1 + random.getFraction() * 0.06 + mistake;
  });
  const totalWeight = weights.reduce((total, weight) => total + weight);
  const totalMs = (RUN_SECONDS + 1 + random.getFraction() * 15) * 1000;
  return weights.map((weight) => Math.round((totalMs * weight) / totalWeight));
};

export const buildRacingRecords = ({ random, seasonCount, countsPerSeason }, { cars, setups }) => {
  const pickSetup = (index) =>
    random.pickItem(setups.filter(({ carId }) => carId === cars[index % cars.length].id));

  const buildSession = (index, fields) => {
    const { id: setupId, carId, values: setupValues } = pickSetup(index);
    const duration = { durationSeconds: RUN_SECONDS, runMinutes: RUN_SECONDS / 60 };
    return buildRecord('timingSessions', { carId, setupId, setupValues, ...duration, ...fields });
  };

  const buildEvent = (daysAgo, index) => {
    const { id: setupId, carId } = pickSetup(index);
    return buildRecord('raceEvents', {
      carId,
      setupId,
      name: EVENT_NAMES[index % EVENT_NAMES.length],
      venue: VENUES[index % VENUES.length],
      startDate: getPastDate(daysAgo + 1),
      endDate: getPastDate(daysAgo),
    });
  };

  const weekends = distributeOverSeasons(countsPerSeason.events, seasonCount, (daysAgo, index) => {
    const event = buildEvent(daysAgo, index);
    const sessions = EVENT_SESSIONS.map((fields, roundIndex) =>
      buildSession(index, {
        ...fields,
        eventId: event.id,
        startedAt: getPastInstant(daysAgo, 10 + roundIndex),
      }),
    );
    return { event, sessions };
  });
  const practiceSessions = distributeOverSeasons(
    countsPerSeason.practiceSessions,
    seasonCount,
    (daysAgo, index) =>
      buildSession(index, {
        venue: VENUES[index % VENUES.length],
        startedAt: getPastInstant(daysAgo + 4, 18),
      }),
  );
  const raceEvents = [buildEvent(-7, 2), ...weekends.map(({ event }) => event)];
  const timingSessions = weekends.flatMap(({ sessions }) => sessions).concat(practiceSessions);

  return {
    raceEvents,
    timingSessions,
    checklistItems: raceEvents.flatMap(({ id: eventId }) =>
      CHECKLIST.map((text, position) =>
        buildRecord('checklistItems', { eventId, text, position, done: position === 0 }),
      ),
    ),
    laps: timingSessions.flatMap(({ id }) => buildLapRecords(id, buildLapTimes(random))),
  };
};
