import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../constants/layout';
import { SYNC_APPEARANCES } from '../../constants/syncAppearances';
import useAsyncAction from '../../hooks/useAsyncAction';
import { selectSyncState } from '../../store/sync/syncSlice';
import { selectSyncSummary } from '../../store/sync/syncSummary';
import { syncNow } from '../../store/sync/syncThunks';
import { formatShortDate, formatTime } from '../../utils/dates';
import Card from '../cards/Card';
import Button from '../ui/Button';
import IconCircle from '../ui/IconCircle';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

const OFFLINE_ADVICE =
  'Keep working. Changes are saved on this phone and sent when the signal is back.';
const SERVER_ERROR_ADVICE =
  "The problem is on Rostrum's side. Keep working. Changes are saved on this phone and sent when it's fixed.";

/** `actions` replace the "Sync now" button. */
const SyncSummaryCard = ({ actions }) => {
  const dispatch = useDispatch();
  const { status, message } = useSelector(selectSyncSummary, shallowEqual);
  const { isOffline, hasServerError, lastSyncedAt, pullProgress, uploadProgress } =
    useSelector(selectSyncState);
  const { runAction, isRunning } = useAsyncAction(() => dispatch(syncNow()));
  const progress = uploadProgress?.fraction ?? pullProgress;

  return (
    <Card style={styles.card}>
      <IconCircle size={56} {...SYNC_APPEARANCES[status]} />
      <View style={styles.text}>
        <Text role="heading" aria-live="polite" variant="figure" align="center">
          {message.replaceAll(' · ', '\n')}
        </Text>
        {isOffline && status !== 'failed' && (
          <Text color="secondaryText" align="center">
            {hasServerError ? SERVER_ERROR_ADVICE : OFFLINE_ADVICE}
          </Text>
        )}
        {lastSyncedAt && (
          <Text variant="caption" color="secondaryText" align="center">
            {`Last synced ${formatShortDate(lastSyncedAt)}, ${formatTime(lastSyncedAt)}`}
          </Text>
        )}
      </View>
      {progress !== null && <ProgressBar label="Sync progress" progress={progress} />}
      {actions || (
        <Button
          label="Sync now"
          icon={faArrowsRotate}
          variant="outline"
          isPill
          isLoading={isRunning}
          onPress={runAction}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: 20 },
  text: { gap: SPACING.xs },
});

export default SyncSummaryCard;
