import { sumRunMinutes } from '../../src/domain/garage/runTime';
import { buildRecord } from '../recordFactory';
import { distributeOverSeasons, getPastDate, getPastInstant } from './relativeDates';

const CARS = [
  { name: 'Buggy 8', powerType: 'nitro', scale: '1/8', chassis: '4WD buggy' },
  { name: 'Carpet 2WD', powerType: 'electric', scale: '1/10', chassis: '2WD buggy' },
];

// Entries alternate between the two cars.
const LOGS = [
  { category: 'service', title: 'Shock rebuild', cost: '18.50', parts: ['O-rings', 'Shock oil'] },
  { category: 'tires', title: 'New rear tires', cost: '24.00' },
  { category: 'engine', title: 'New glow plug', cost: '9.00' },
  { category: 'tuning', title: 'Reset the slipper' },
  { category: 'transmission', title: 'Clutch bearings', cost: '6.40', parts: ['5×10 bearing ×2'] },
  { category: 'service', title: 'Cleaned the bearings', runMinutes: 20 },
];

const SETUP_NAMES = ['Dry, high grip', 'Club night', 'Wet and bumpy', 'Low grip', 'Kit setup'];

const buildSetupValues = (random) => ({
  frontRideHeightMm: random.pickItem([26, 27]),
  frontCamberDegrees: -1.5,
  frontToeDegrees: -1,
  frontShockOil: '550 cSt',
  rearRideHeightMm: 28,
  rearCamberDegrees: random.pickItem([-2, -2.5]),
  rearToeDegrees: 3,
  rearShockOil: random.pickItem(['450 cSt', '500 cSt']),
  rearDiffOil: random.pickItem(['4000 cSt', '5000 cSt']),
  pinionTeeth: 13,
  spurTeeth: 48,
  internalRatio: 3.308,
});

export const buildGarageRecords = ({ random, seasonCount, countsPerSeason }) => {
  const cars = CARS.map((fields, index) =>
    buildRecord('cars', { ...fields, createdAt: getPastInstant(365 * seasonCount, index) }),
  );
  const getCarId = (index) => cars[index % cars.length].id;

  return {
    cars,
    maintenanceLogs: distributeOverSeasons(countsPerSeason.logs, seasonCount, (daysAgo, index) =>
      buildRecord('maintenanceLogs', {
        ...LOGS[index % LOGS.length],
        carId: getCarId(index),
        date: getPastDate(daysAgo),
      }),
    ),
    setups: distributeOverSeasons(countsPerSeason.setups, seasonCount, (daysAgo, index) =>
      buildRecord('setups', {
        carId: getCarId(index),
        name: SETUP_NAMES[index % SETUP_NAMES.length],
        values: buildSetupValues(random),
        rating: 5 - (index % 3),
        createdAt: getPastInstant(daysAgo, 8),
      }),
    ),
  };
};

/** `runs` are the logs and sessions of all cars. */
export const buildReminders = ({ id: carId }, runs) => {
  const runMinutes = sumRunMinutes(runs.filter((run) => run.carId === carId));
  return [
    buildRecord('reminders', { carId, title: 'Clutch bearings', dueAt: getPastInstant(1) }),
    buildRecord('reminders', {
      carId,
      title: 'Change diff oil',
      startRunMinutes: runMinutes - 120,
      dueRunMinutes: runMinutes + 60,
      repeatRunMinutes: 180,
    }),
  ];
};
