import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useSelector } from 'react-redux';

import { getLogCategory } from '../../domain/garage/logValues';
import { formatMinutes } from '../../domain/garage/runTime';
import { compareSetupValues } from '../../domain/setups';
import useOpenSession from '../../hooks/useOpenSession';
import useUnits from '../../hooks/useUnits';
import { selectUser } from '../../store/auth/authSlice';
import { formatDayOfYear } from '../../utils/dates';
import { formatMoney, toMinorUnits } from '../../utils/money';
import { formatCount, joinDetails } from '../../utils/text';
import SessionRow from '../racing/SessionRow';
import ListRow from '../ui/ListRow';

const LogEntryRow = ({ entry: { record: log }, onOpenLog }) => {
  const { currency } = useSelector(selectUser);
  const { icon, label } = getLogCategory(log.category);

  return (
    <ListRow
      icon={icon}
      title={log.title}
      subtitle={joinDetails(
        formatDayOfYear(log.date),
        label,
        log.runMinutes && formatMinutes(log.runMinutes),
        log.photoPaths.length && formatCount(log.photoPaths.length, 'photo'),
      )}
      value={log.cost && formatMoney(toMinorUnits(log.cost), currency)}
      onPress={() => onOpenLog(log.id)}
    />
  );
};

const SessionEntryRow = ({ entry: { record: session, title, date, venue } }) => {
  const openSession = useOpenSession();

  return (
    <SessionRow
      session={session}
      title={title}
      detail={joinDetails(formatDayOfYear(date), !session.eventId && venue)}
      onPress={() => openSession(session)}
    />
  );
};

const EventEntryRow = ({ entry: { id, title, date, venue } }) => {
  const navigation = useNavigation();

  return (
    <ListRow
      icon={faFlagCheckered}
      title={title}
      subtitle={joinDetails(formatDayOfYear(date), venue ?? 'Race event')}
      onPress={() => navigation.navigate('RaceEvent', { eventId: id })}
    />
  );
};

const SetupEntryRow = ({ entry: { record: setup, date, previousSetup } }) => {
  const navigation = useNavigation();
  const units = useUnits();
  const rows = previousSetup ? compareSetupValues(previousSetup.values, setup.values, units) : [];
  const changeCount = rows.filter(
    ({ isDifferent, isComputed }) => isDifferent && !isComputed,
  ).length;

  return (
    <ListRow
      icon={faSliders}
      title={`Setup: ${setup.name}`}
      subtitle={joinDetails(
        formatDayOfYear(date),
        changeCount && formatCount(changeCount, 'change'),
      )}
      onPress={() => navigation.navigate('Setup', { setupId: setup.id })}
    />
  );
};

const ROWS_BY_TYPE = {
  log: LogEntryRow,
  session: SessionEntryRow,
  event: EventEntryRow,
  setup: SetupEntryRow,
};

/** A log's row calls `onOpenLog(logId)`. The other rows open their own screens. */
const HistoryRow = ({ entry, onOpenLog }) => {
  const Row = ROWS_BY_TYPE[entry.type];

  return <Row entry={entry} onOpenLog={onOpenLog} />;
};

export default memo(HistoryRow);
