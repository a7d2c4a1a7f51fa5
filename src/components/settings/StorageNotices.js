import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectSyncState } from '../../store/sync/syncSlice';
import { discardUnreadableChanges, syncNow } from '../../store/sync/syncThunks';
import ConfirmDialog from '../modals/ConfirmDialog';
import Notice from '../ui/Notice';

const WRITE_FAILURE_MESSAGE =
  "Changes that haven't synced will be lost if you close Rostrum. Free up some space, then retry.";
const UNREADABLE_CHANGES_MESSAGE =
  "Some changes on this phone are damaged and can't be sent. Check your latest entries.";

/** Explains a failed write to the phone's storage, and an unreadable part of the queue. */
const StorageNotices = () => {
  const dispatch = useDispatch();
  const { hasStorageWriteFailed, hasUnreadableChanges } = useSelector(selectSyncState);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  return (
    <>
      {hasStorageWriteFailed && (
        <Notice tone="danger" action={{ label: 'Retry', onPress: () => dispatch(syncNow()) }}>
          {WRITE_FAILURE_MESSAGE}
        </Notice>
      )}
      {hasUnreadableChanges && (
        <Notice
          tone="danger"
          action={{ label: 'Discard', onPress: () => setIsConfirmingDiscard(true) }}
        >
          {UNREADABLE_CHANGES_MESSAGE}
        </Notice>
      )}
      {isConfirmingDiscard && (
        <ConfirmDialog
          title="Discard the damaged changes?"
          message="Your synced records and your other changes stay as they are."
          confirmLabel="Discard"
          onConfirm={() => dispatch(discardUnreadableChanges())}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </>
  );
};

export default StorageNotices;
