import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { useSelector } from 'react-redux';

import { selectPersonalBestGainMs } from '../../store/sessionSelectors';
import { formatLapTime } from '../../utils/lapTimes';
import RowGroup from '../cards/RowGroup';
import IconCircle from '../ui/IconCircle';
import ListRow from '../ui/ListRow';

/** Renders nothing unless the session beat every earlier one of its car at its venue. */
const PersonalBestCard = ({ report: { session, venue }, onPress }) => {
  const gainMs = useSelector((state) => selectPersonalBestGainMs(state, session));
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
