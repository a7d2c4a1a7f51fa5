import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import { SPACING } from '../../constants/layout';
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

const WARNING_COLORS = { color: 'warningText', backgroundColor: 'warningBackground' };
const ICON_PROPS_BY_STATUS = {
  failed: { icon: faTriangleExclamation, color: 'danger', backgroundColor: 'dangerBackground' },
  offline: { icon: faCloudArrowUp, ...WARNING_COLORS },
  sending: { icon: faCloudArrowUp, ...WARNING_COLORS },
  receiving: { icon: faCloudArrowDown, ...WARNING_COLORS },
  synced: { icon: faCheck, color: 'faster' },
};

/** `actions` replace the "Sync now" button. */
const SyncSummaryCard = ({ actions }) => {
  const dispatch = useDispatch();
  const { status, message } = useSelector(selectSyncSummary, shallowEqual);
  const { isOffline, lastSyncedAt, pullProgress, uploadProgress } = useSelector(selectSyncState);
  const { runAction, isRunning } = useAsyncAction(() => dispatch(syncNow()));
  const progress = uploadProgress?.fraction ?? pullProgress;

  return (
    <Card style={styles.card}>
      <IconCircle size={56} {...ICON_PROPS_BY_STATUS[status]} />
      <View style={styles.text}>
        <Text role="heading" aria-live="polite" variant="figure" align="center">
          {message.replaceAll(' · ', '\n')}
        </Text>
        {isOffline && status !== 'failed' && (
          <Text color="secondaryText" align="center">
            Keep working. Changes are saved on this phone and sent when the signal is back.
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
