import { pressButton, renderSignedInApp } from './renderApp';
import { buildRecord } from '../../dev/recordFactory';
import { buildSessionRecords } from '../../dev/sessionFactory';

/** Starts the app on the screen of a car that has `sessions`, one per day in the given order. */
export const openCarWithSessions = async (sessions) => {
  const car = buildRecord('cars');
  const setup = buildRecord('setups', { carId: car.id });
  const records = buildSessionRecords(
    sessions.map((fields, index) => ({
      carId: car.id,
      setupId: setup.id,
      startedAt: new Date(Date.UTC(2020, 4, 1 + index, 12)).toISOString(),
      ...fields,
    })),
  );
  const app = await renderSignedInApp({ cars: [car], setups: [setup], ...records });
  await pressButton(/^Buggy 8/);
  return { ...app, records };
};

export const openSession = async (fields) => {
  const app = await openCarWithSessions([fields]);
  await pressButton(/^Practice/);
  return app;
};
