import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';

import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ChangeGroupRow from '../../components/settings/ChangeGroupRow';
import FailedChangeActions from '../../components/settings/FailedChangeActions';
import StorageNotices from '../../components/settings/StorageNotices';
import SyncSummaryCard from '../../components/settings/SyncSummaryCard';
import { groupChanges } from '../../domain/changeGroups';
import { selectFailedChanges, selectPendingChanges } from '../../store/sync/syncSlice';

const selectFailedGroups = createSelector([selectFailedChanges], groupChanges);
const selectPendingGroups = createSelector([selectPendingChanges], groupChanges);

const SyncStatusScreen = () => {
  const failedChanges = useSelector(selectFailedChanges);
  const failedGroups = useSelector(selectFailedGroups);
  const pendingGroups = useSelector(selectPendingGroups);
  const bulkActions = failedGroups.length > 1 && (
    <FailedChangeActions
      changes={failedChanges}
      retryLabel="Retry all"
      discardLabel="Discard all"
    />
  );

  return (
    <Screen header={<Header title="Sync status" />} hasSyncBanner={false}>
      <GroupedList
        header={
          <>
            <SyncSummaryCard actions={bulkActions} />
            <StorageNotices />
          </>
        }
        sections={[
          { key: 'failed', title: "Didn't sync", data: failedGroups },
          { key: 'pending', title: 'Waiting to be sent', data: pendingGroups },
        ]}
        renderRow={({ changes }) => <ChangeGroupRow changes={changes} />}
      />
    </Screen>
  );
};

export default SyncStatusScreen;
