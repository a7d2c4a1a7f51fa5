import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { useSelector } from 'react-redux';

import { selectSyncSummary } from '../../store/sync/syncSummary';
import ListRow from '../ui/ListRow';

const SyncStatusRow = ({ onPress }) => {
  const message = useSelector((state) => selectSyncSummary(state).message);

  return (
    <ListRow
      icon={faArrowsRotate}
      title="Sync status"
      subtitle={message}
      hasChevron
      onPress={onPress}
    />
  );
};

export default SyncStatusRow;
