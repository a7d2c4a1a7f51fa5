import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useSelector } from 'react-redux';

import { analyzeLaps, computeResult } from '../../domain/lapAnalysis';
import { selectSessionLaps } from '../../store/sessionSelectors';
import { formatLapTime, formatResult } from '../../utils/lapTimes';
import { joinDetails } from '../../utils/text';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';

/** Selects its own laps, so that a long list analyzes only the rows on screen. */
const SessionRow = ({ session, title = session.label, detail, icon = faStopwatch, onPress }) => {
  const laps = useSelector((state) => selectSessionLaps(state, session.id));
  const { bestMs } = analyzeLaps(laps);
  const isRunning = session.state === 'running';

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={joinDetails(detail, bestMs && `Best ${formatLapTime(bestMs)}`)}
      value={!isRunning && laps.length > 0 && formatResult(computeResult(session, laps))}
      trailing={isRunning && <Badge label="Running" />}
      onPress={onPress}
    />
  );
};

export default SessionRow;
