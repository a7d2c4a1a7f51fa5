import { sort } from 'd3-array';
import { useMemo } from 'react';

import RECORD_FIELDS from '../../constants/recordFields.json';
import { useRecords } from '../../hooks/useRecords';
import SuggestionField from '../forms/SuggestionField';

const listRecentVenues = (eventsAndSessions) =>
  sort(
    eventsAndSessions.filter(({ venue }) => venue),
    ({ startDate, startedAt }) => startDate ?? startedAt,
  )
    .reverse()
    .map(({ venue }) => venue);

/** Holds `venue`, and suggests the venues of earlier events and sessions. */
const VenueField = () => {
  const events = useRecords('raceEvents');
  const sessions = useRecords('timingSessions');
  const venues = useMemo(() => listRecentVenues([...events, ...sessions]), [events, sessions]);

  return (
    <SuggestionField
      name="venue"
      label="Venue"
      limits={RECORD_FIELDS.raceEvents.venue}
      autoCapitalize="words"
      suggestions={venues}
    />
  );
};

export default VenueField;
