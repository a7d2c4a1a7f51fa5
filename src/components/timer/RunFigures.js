import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { analyzeLaps, computePace, computeResult } from '../../domain/lapAnalysis';
import { compareLastLap } from '../../domain/timer/timerFigures';
import { formatLapGap, formatLapTime, formatResult, MISSING_FIGURE } from '../../utils/lapTimes';
import { useFigureRowVariant } from '../analysis/figureVariants';
import Figure from '../ui/Figure';

const getGapFigure = ({ gapMs, isNewBest }) => {
  if (gapMs === null) return { label: 'To best', value: MISSING_FIGURE };
  return {
    label: isNewBest ? 'New best' : 'To best',
    value: formatLapGap(gapMs),
    color: isNewBest ? 'faster' : 'slower',
  };
};

/** An open-ended run has no finish to project to, so its pace is its average lap. */
const getPaceFigure = ({ session, laps }) => {
  if (session.durationSeconds === null) {
    return { label: 'Average', value: formatLapTime(analyzeLaps(laps).averageMs) };
  }
  if (laps.length === 0) return { label: 'Pace', value: MISSING_FIGURE };
  const pace = computePace(computeResult(session, laps), session.durationSeconds * 1000);
  return { label: 'Pace', value: formatResult(pace, 1) };
};

const RunFigures = ({ run }) => {
  const comparison = compareLastLap(run.laps);
  const lastLapText = formatLapTime(comparison.lastMs);
  const paceFigure = getPaceFigure(run);
  const variant = useFigureRowVariant([lastLapText, paceFigure.value]);
  const layoutProps = { variant, align: 'center', style: styles.figure };

  return (
    <View style={styles.row}>
      <Figure
        label="Last lap"
        value={lastLapText}
        color={comparison.isNewBest ? 'bestLap' : 'text'}
        {...layoutProps}
      />
      <Figure {...getGapFigure(comparison)} {...layoutProps} />
      <Figure {...paceFigure} {...layoutProps} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginBottom: SPACING.md },
  figure: { flexGrow: 1, flexShrink: 1 },
});

export default RunFigures;
