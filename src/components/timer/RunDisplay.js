import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import LapClock from './LapClock';
import RecentLaps from './RecentLaps';
import RunFigures from './RunFigures';
import SessionClock from './SessionClock';
import TimerLayout, { LAP_BUTTON_HEIGHT } from './TimerLayout';
import { computeResult } from '../../domain/lapAnalysis';
import { formatClockTime } from '../../domain/timer/timerFigures';
import { getLapStartMs, isAwaitingFirstCrossing } from '../../domain/timer/timerRules';
import { useIsTableLoaded, useRecord } from '../../hooks/useRecords';
import { joinDetails } from '../../utils/text';
import Text from '../ui/Text';

// The safe-area height that fits the full-size clock and two recent laps.
const FULL_LAYOUT_HEIGHT = 730;

const useIsCompact = () => {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return (height - top - bottom) / Math.max(fontScale, 1) < FULL_LAYOUT_HEIGHT;
};

/** The clocks and figures of a running session. `children` fill a fixed lower part. */
const RunDisplay = ({ run, headerActions, lapAction, onUndo, children }) => {
  const { session, laps } = run;
  const car = useRecord('cars', session.carId);
  const areLapsLoaded = useIsTableLoaded('laps');
  const isCompact = useIsCompact();
  const durationText = session.durationSeconds && formatClockTime(session.durationSeconds);

  return (
    <TimerLayout
      title={session.label}
      subtitle={joinDetails(car?.name, durationText)}
      actions={headerActions}
    >
      <View style={styles.upperPart}>
        <SessionClock session={session}>
          <Text variant="label" color="secondaryText">
            {areLapsLoaded ? `Lap ${computeResult(session, laps).lapCount + 1}` : 'Loading laps'}
          </Text>
          {areLapsLoaded && lapAction}
        </SessionClock>
        <View style={styles.clock}>
          {areLapsLoaded && (
            <LapClock
              lapStartMs={getLapStartMs(run)}
              hasCountdown={isAwaitingFirstCrossing(run)}
              isCompact={isCompact}
            />
          )}
        </View>
        <RunFigures run={run} />
        {areLapsLoaded && <RecentLaps run={run} rowCount={isCompact ? 1 : 2} onUndo={onUndo} />}
      </View>
      <View style={styles.lowerPart}>{children}</View>
    </TimerLayout>
  );
};

const styles = StyleSheet.create({
  upperPart: { flex: 1 },
  clock: { flex: 1, justifyContent: 'center' },
  lowerPart: { height: LAP_BUTTON_HEIGHT },
});

export default RunDisplay;
