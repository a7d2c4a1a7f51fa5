import { getDefaultCarAndSetup } from '../timingSessions';

const DEFAULT_OPTIONS = {
  sessionType: 'practice',
  durationSeconds: null,
  startType: 'rolling',
  fuelIntervalSeconds: null,
};

export const needsFuel = (car) => car?.powerType === 'nitro' || car?.powerType === 'gas';

/** Returns the choices that the timer opens with. */
export const getInitialOptions = ({ lastOptions, event, cars, setups }) => {
  const options = { ...DEFAULT_OPTIONS, ...lastOptions };
  return { ...options, ...getDefaultCarAndSetup({ event, previousChoice: options, cars, setups }) };
};
