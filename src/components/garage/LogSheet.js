import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import LogDetails from './LogDetails';
import LogFormSheet from './LogFormSheet';
import { buildRepeatedLogValues, getLogCategory } from '../../domain/garage/logValues';
import { useRecord } from '../../hooks/useRecords';
import { deleteLog } from '../../store/garage/logThunks';
import { formatLongDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import RowGroup from '../cards/RowGroup';
import ConfirmDialog from '../modals/ConfirmDialog';
import Sheet from '../modals/Sheet';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';

const RepeatLogSheet = ({ car, log, onClose }) => (
  <LogFormSheet
    car={car}
    newLogValues={buildRepeatedLogValues(log)}
    originalLogId={log.id}
    onClose={onClose}
  />
);

const DeleteLogDialog = ({ log, onClose }) => {
  const dispatch = useDispatch();

  return (
    <ConfirmDialog
      title="Delete this entry?"
      message={`“${log.title}” and its photos are removed, and its cost and run time no longer count.`}
      confirmLabel="Delete"
      onConfirm={() => dispatch(deleteLog(log))}
      onClose={onClose}
    />
  );
};

const ACTIONS = [
  { icon: faRotateRight, title: 'Log again', ActionSheet: RepeatLogSheet },
  { icon: faPen, title: 'Edit entry', ActionSheet: LogFormSheet },
  { icon: faTrashCan, title: 'Delete entry', isDestructive: true, ActionSheet: DeleteLogDialog },
];

/** Shows a log's details, and then the sheet of the action that the user chooses. */
const LogSheet = ({ car, logId, onClose }) => {
  const log = useRecord('maintenanceLogs', logId);
  // `{ActionSheet, log}`, with the version of the log that the action started from.
  const [action, setAction] = useState(null);

  if (action) return <action.ActionSheet car={car} log={action.log} onClose={onClose} />;
  if (!log) {
    return (
      <Sheet title="Log entry" onClose={onClose}>
        <Notice>This entry was deleted on another device.</Notice>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={log.title}
      subtitle={joinDetails(formatLongDate(log.date), getLogCategory(log.category).label)}
      onClose={onClose}
    >
      <LogDetails log={log} />
      <RowGroup>
        {ACTIONS.map(({ ActionSheet, ...rowProps }) => (
          <ListRow
            key={rowProps.title}
            {...rowProps}
            onPress={() => setAction({ ActionSheet, log })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default LogSheet;
