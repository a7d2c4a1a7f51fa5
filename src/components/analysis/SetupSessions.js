import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useSelector } from 'react-redux';

import VenuePaceCard from './VenuePaceCard';
import { selectSessionsByVenue } from '../../store/sessionSelectors';
import Notice from '../ui/Notice';
import SectionHeading from '../ui/SectionHeading';

/** A heading and one card per venue, for a column of cards such as ScreenScrollView. */
const SetupSessions = ({ setupId }) => {
  const venues = useSelector((state) => selectSessionsByVenue(state, 'setupId', setupId));

  return (
    <>
      <SectionHeading title="Sessions on this setup" />
      {venues.length === 0 && (
        <Notice tone="info" icon={faStopwatch}>
          Choose this setup when you time a run or add laps, and its pace shows here.
        </Notice>
      )}
      {venues.map((venue) => (
        <VenuePaceCard key={venue.key} venue={venue} />
      ))}
    </>
  );
};

export default SetupSessions;
