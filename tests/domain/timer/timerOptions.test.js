import { getInitialOptions } from '../../../src/domain/timer/timerOptions';

const GARAGE = { cars: [{ id: 'buggy' }, { id: 'truggy' }], setups: [{ id: 'dry' }] };

test("prefers the event's car and setup to the last ones", () => {
  const options = getInitialOptions({
    ...GARAGE,
    lastOptions: { carId: 'truggy', setupId: null },
    event: { carId: 'buggy', setupId: 'dry' },
  });

  expect(options).toMatchObject({ carId: 'buggy', setupId: 'dry' });
});

test('omits a car and a setup that were deleted', () => {
  const options = getInitialOptions({ ...GARAGE, lastOptions: { carId: 'sold', setupId: 'wet' } });

  expect(options).toMatchObject({ carId: null, setupId: null });
});
