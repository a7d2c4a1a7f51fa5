import { StyleSheet, View } from 'react-native';

import useSessionReport from '../../hooks/useSessionReport';
import { formatConsistency, formatLapTime, formatResult } from '../../utils/lapTimes';
import FlagCard from '../racing/FlagCard';
import Figure from '../ui/Figure';

const RunResultCard = ({ session }) => {
  const { analysis, result } = useSessionReport(session);

  const figures = (
    <View style={styles.figures}>
      <Figure label="Best lap" value={formatLapTime(analysis.bestMs)} color="bestLap" />
      <Figure label="Average" value={formatLapTime(analysis.averageMs)} />
      <Figure label="Consistency" value={formatConsistency(analysis.consistencyPercent)} />
    </View>
  );

  return (
    <FlagCard artworkWidth="22%" footer={figures}>
      <Figure label="Laps / time" value={formatResult(result)} variant="figureLarge" isOnBrand />
    </FlagCard>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default RunResultCard;
