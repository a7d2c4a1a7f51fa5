import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import { formatLapTime } from '../../utils/lapTimes';
import { formatNumber } from '../../utils/numbers';
import { joinDetails } from '../../utils/text';
import Button from '../ui/Button';
import Text from '../ui/Text';

// The sheet scrolls as a whole, so a long run is paged rather than virtualized.
const FIRST_PAGE_SIZE = 24;
const PAGE_SIZE = 120;

const getAppearance = ({ isFirstCrossing, isExcluded, isBest }) => {
  if (isFirstCrossing) return { note: 'grid', color: 'secondaryText' };
  if (isExcluded) return { color: 'secondaryText' };
  return isBest ? { note: 'best', color: 'bestLap' } : {};
};

const LapCell = ({ row }) => {
  const { note, color } = getAppearance(row);
  const time = formatLapTime(row.ms);

  return (
    <View
      accessible
      role="listitem"
      aria-label={joinDetails(`${row.label}: ${time}`, note, row.isExcluded && 'excluded')}
      style={styles.cell}
    >
      <Text variant="caption" color="secondaryText">
        {joinDetails(row.label, note)}
      </Text>
      <Text variant="figureSmall" color={color} style={row.isExcluded && styles.excludedTime}>
        {time}
      </Text>
    </View>
  );
};

/** `rows` come from `buildLapRows`. */
const PreviewLapGrid = ({ rows }) => {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = rows.length - visibleCount;

  return (
    <View style={styles.container}>
      <View role="list" aria-label="Laps to add" style={styles.grid}>
        {rows.slice(0, visibleCount).map((row) => (
          <LapCell key={row.lapIndex} row={row} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <Button
          label={`Show ${formatNumber(Math.min(hiddenCount, PAGE_SIZE))} more`}
          variant="muted"
          isPill
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: CARD_PADDING },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  cell: { width: '33.3%', justifyContent: 'flex-end' },
  excludedTime: { textDecorationLine: 'line-through' },
});

export default PreviewLapGrid;
