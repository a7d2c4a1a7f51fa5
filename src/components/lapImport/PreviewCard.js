import { View } from 'react-native';

import PreviewLapGrid from './PreviewLapGrid';
import { CARD_PADDING } from '../../constants/layout';
import { analyzeLaps, computeResult } from '../../domain/lapAnalysis';
import { buildLapRows, prependFirstCrossingRow } from '../../domain/lapRows';
import useThemedStyles from '../../hooks/useThemedStyles';
import { formatResult } from '../../utils/lapTimes';
import { formatCount, joinDetails } from '../../utils/text';
import KeyFigures from '../analysis/KeyFigures';
import RowGroup from '../cards/RowGroup';
import Figure from '../ui/Figure';
import Text from '../ui/Text';

/** Shows the result and figures of the session as `plan` leaves it, and the laps that it adds. */
const PreviewCard = ({ plan: { firstCrossing, laps, newLaps }, gridStartRow }) => {
  const styles = useThemedStyles(buildStyles);
  const analysis = analyzeLaps(laps);
  const lapRows = buildLapRows(firstCrossing, laps, analysis);
  const isAppending = newLaps.length < laps.length;
  const rows = isAppending
    ? lapRows.slice(-newLaps.length)
    : prependFirstCrossingRow(firstCrossing, lapRows);

  return (
    <RowGroup>
      <View style={styles.result}>
        <Text variant="label" color="highlight">
          {joinDetails('Preview', isAppending && `Adds ${formatCount(newLaps.length, 'lap')}`)}
        </Text>
        <Figure
          label="Laps / time"
          value={formatResult(computeResult(firstCrossing, laps))}
          variant="figureLarge"
          isOnBrand
        />
      </View>
      <KeyFigures analysis={analysis} style={styles.figures} />
      {gridStartRow}
      <PreviewLapGrid rows={rows} />
    </RowGroup>
  );
};

const buildStyles = ({ colors }) => ({
  result: { padding: CARD_PADDING, backgroundColor: colors.brand },
  figures: { padding: CARD_PADDING },
});

export default PreviewCard;
