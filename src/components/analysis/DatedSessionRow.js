import { useRecord } from '../../hooks/useRecords';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import SessionRow from '../racing/SessionRow';

/** A SessionRow for a list that spans events. `hasCarName` is for a list that also spans cars. */
const DatedSessionRow = ({ session, hasCarName = false, ...rowProps }) => {
  const event = useRecord('raceEvents', session.eventId);
  const car = useRecord('cars', session.carId);

  return (
    <SessionRow
      session={session}
      detail={joinDetails(formatShortDate(session.startedAt), event?.name, hasCarName && car?.name)}
      {...rowProps}
    />
  );
};

export default DatedSessionRow;
