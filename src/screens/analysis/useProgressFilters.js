import { sort } from 'd3-array';
import { useState } from 'react';
import { useSelector } from 'react-redux';

import { useRecords } from '../../hooks/useRecords';
import { selectFinishedSessions, selectSessionsByVenue } from '../../store/sessionSelectors';
import { formatCount } from '../../utils/text';

/**
 * Holds the chosen car and venue, which default to those of the newest session. A null `carId`
 * stands for the sessions without a car. `venue` is undefined when the car has no session.
 */
const useProgressFilters = (initialChoice = {}) => {
  const [choice, setChoice] = useState(initialChoice);
  const cars = useRecords('cars');
  const hasSessionsWithoutCar = useSelector(
    (state) => selectSessionsByVenue(state, 'carId', null).length > 0,
  );
  const carOptions = [
    ...sort(cars, (car) => car.createdAt).map(({ id, name }) => ({ value: id, label: name })),
    ...(hasSessionsWithoutCar ? [{ value: null, label: 'No car' }] : []),
  ];
  const isCarChosen = carOptions.some(({ value }) => value === choice.carId);
  const carId = useSelector((state) =>
    isCarChosen ? choice.carId : (selectFinishedSessions(state)[0]?.carId ?? null),
  );
  const venues = useSelector((state) => selectSessionsByVenue(state, 'carId', carId));
  const venue = venues.find(({ key }) => key === choice.venueKey) ?? venues[0];

  return {
    venue,
    carFilter: {
      options: carOptions,
      value: carId,
      onChange: (newCarId) => setChoice({ carId: newCarId, venueKey: venue?.key }),
    },
    venueFilter: {
      options: venues.map(({ key, name, sessions }) => ({
        value: key,
        label: name,
        subtitle: formatCount(sessions.length, 'session'),
      })),
      value: venue?.key,
      onChange: (venueKey) => setChoice({ carId, venueKey }),
    },
  };
};

export default useProgressFilters;
