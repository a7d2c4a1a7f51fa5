const DEFAULT_OPTIONS = {
  sessionType: 'practice',
  durationSeconds: null,
  startType: 'rolling',
  fuelIntervalSeconds: null,
};

export const needsFuel = (car) => car?.powerType === 'nitro' || car?.powerType === 'gas';

/**
 * Returns the choices that the timer opens with: `lastOptions`, with the event's car and setup
 * when it has a car, and without a car or setup that was deleted since.
 */
export const getInitialOptions = ({ lastOptions, event, cars, setups }) => {
  const defaultCarId = cars.length === 1 ? cars[0].id : null;
  const options = { ...DEFAULT_OPTIONS, ...lastOptions };
  const { carId, setupId } = event?.carId ? event : options;
  return {
    ...options,
    carId: cars.some(({ id }) => id === carId) ? carId : defaultCarId,
    setupId: setups.some(({ id }) => id === setupId) ? setupId : null,
  };
};
