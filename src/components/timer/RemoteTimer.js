import { faTowerBroadcast } from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import RunDisplay from './RunDisplay';
import { RADIUS, SPACING } from '../../constants/layout';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { finishRun } from '../../store/timer/timerThunks';
import Card from '../cards/Card';
import ConfirmDialog from '../modals/ConfirmDialog';
import Button from '../ui/Button';
import IconCircle from '../ui/IconCircle';
import Text from '../ui/Text';

/** A running session that another device times. It can be ended here in case that device is lost. */
const RemoteTimer = ({ run }) => {
  const dispatch = useDispatch();
  const areLapsLoaded = useIsTableLoaded('laps');
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);

  return (
    <RunDisplay run={run}>
      <Card style={styles.card}>
        <IconCircle icon={faTowerBroadcast} size={56} />
        <Text role="heading" variant="figure" align="center">
          Timed on another phone
        </Text>
        <Text color="secondaryText" align="center">
          Laps appear here while both phones are online.
        </Text>
        <Button
          label="End session"
          variant="outline"
          isPill
          disabled={!areLapsLoaded}
          onPress={() => setIsConfirmingEnd(true)}
        />
      </Card>
      {isConfirmingEnd && (
        <ConfirmDialog
          title={`End ${run.session.label}?`}
          message="The timer stops on the other phone too. Its laps are kept."
          confirmLabel="End session"
          onConfirm={() => dispatch(finishRun(run))}
          onClose={() => setIsConfirmingEnd(false)}
        />
      )}
    </RunDisplay>
  );
};

const styles = StyleSheet.create({
  card: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.photoCard,
  },
});

export default RemoteTimer;
