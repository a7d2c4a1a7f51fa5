import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useDeferredValue } from 'react';
import { useSelector } from 'react-redux';

import { selectPersonalBestGainMs } from '../../store/sessionSelectors';
import { formatLapTime } from '../../utils/lapTimes';
import RowGroup from '../cards/RowGroup';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

/** Renders nothing unless the session beat every earlier one of its car at its venue. */
const PersonalBestCard = ({ report: { session, venue }, onPress }) => {
  // The search can read the laps of every earlier session, so it follows the screen's first render.
  const isMounted = useDeferredValue(true, false);
  const gainMs = useSelector((state) =>
    isMounted ? selectPersonalBestGainMs(state, session) : null,
  );
  if (gainMs === null) return null;

  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon={faTrophy} color="surface" backgroundColor="bestLap" />}
        title="New personal best"
        subtitle={`${formatLapTime(gainMs)} faster ${venue ? `at ${venue}` : 'than before'}`}
        hasChevron
        onPress={onPress}
      />
    </RowGroup>
  );
};

export default PersonalBestCard;
