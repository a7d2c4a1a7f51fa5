import { selectFailedChanges, selectPendingChanges, selectSyncState } from './syncSlice';
import { formatCount, joinDetails } from '../../utils/text';

/** Selects the most important fact about sync as `{status, message}`, in the user's words. */
export const selectSyncSummary = (state) => {
  const sync = selectSyncState(state);
  const failedCount = selectFailedChanges(state).length;
  const pendingCount = selectPendingChanges(state).length;
  const pendingText = pendingCount > 0 && `${formatCount(pendingCount, 'change')} pending`;
  const offlineText = sync.isOffline && (sync.hasServerError ? 'Sync unavailable' : 'Offline');

  if (sync.hasStorageWriteFailed) {
    return { status: 'failed', message: "Can't save on this phone · Free up some space" };
  }
  if (sync.hasUnreadableChanges) {
    return { status: 'failed', message: "Some unsent changes can't be read" };
  }
  if (failedCount > 0) {
    const failedText = `${formatCount(failedCount, 'change')} didn't sync`;
    return {
      status: 'failed',
      message: joinDetails(offlineText, failedText, pendingText),
    };
  }
  if (offlineText) return { status: 'offline', message: joinDetails(offlineText, pendingText) };
  if (sync.pullProgress !== null || !sync.checkpoint.hasCompletedPull) {
    const percentText = sync.pullProgress !== null && `${Math.round(sync.pullProgress * 100)}%`;
    return { status: 'receiving', message: joinDetails('Getting your records', percentText) };
  }
  if (pendingText) return { status: 'sending', message: pendingText };
  return { status: 'synced', message: 'Everything is synced' };
};
