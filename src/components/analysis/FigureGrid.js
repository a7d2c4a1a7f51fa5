import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { listFigures } from '../../domain/sessionFigures';
import useScaledWindowWidth from '../../hooks/useScaledWindowWidth';
import { formatCount } from '../../utils/text';
import Card from '../cards/Card';
import Sheet from '../modals/Sheet';
import Figure from '../ui/Figure';
import Notice from '../ui/Notice';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const MIN_THREE_COLUMN_WIDTH = 320;

const getFigureColor = (key) => (key === 'bestMs' ? 'bestLap' : 'text');

const FigureSheet = ({ figure, value, onClose }) => (
  <Sheet title={figure.label} onClose={onClose}>
    <Card style={styles.explanation}>
      {value !== null && (
        <Text variant="figureLarge" color={getFigureColor(figure.key)}>
          {figure.formatValue(value)}
        </Text>
      )}
      <Text>{figure.explanation}</Text>
    </Card>
    {value === null && (
      <Notice tone="info">
        {`It needs at least ${formatCount(figure.minLapCount, 'included lap')}.`}
      </Notice>
    )}
  </Sheet>
);

/** The figures of `analysis`. Pressing one explains it. */
const FigureGrid = ({ analysis }) => {
  const isNarrow = useScaledWindowWidth() < MIN_THREE_COLUMN_WIDTH;
  const [explainedKey, setExplainedKey] = useState(null);
  const figures = listFigures(analysis);
  const explainedFigure = figures.find(({ key }) => key === explainedKey);
  const cellStyle = isNarrow ? styles.halfCell : styles.thirdCell;

  return (
    <Card style={styles.grid}>
      {figures.map(({ key, label, formatValue }) => (
        <Touchable
          key={key}
          aria-label={`${label}: ${formatValue(analysis[key])}`}
          accessibilityHint="Explains this figure"
          style={[styles.cell, cellStyle]}
          onPress={() => setExplainedKey(key)}
        >
          <Figure label={label} value={formatValue(analysis[key])} color={getFigureColor(key)} />
        </Touchable>
      ))}
      {explainedFigure && (
        <FigureSheet
          figure={explainedFigure}
          value={analysis[explainedKey]}
          onClose={() => setExplainedKey(null)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 0,
    rowGap: SPACING.sm,
    paddingRight: SPACING.xs,
  },
  cell: { justifyContent: 'flex-start', paddingRight: SPACING.xs },
  thirdCell: { width: '33.3%' },
  halfCell: { width: '50%' },
  explanation: { gap: SPACING.xs },
});

export default FigureGrid;
