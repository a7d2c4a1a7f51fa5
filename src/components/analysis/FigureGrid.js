import { StyleSheet } from 'react-native';

import ExplainedFigure from './ExplainedFigure';
import { useFigureRowVariant } from './figureVariants';
import { SPACING } from '../../constants/layout';
import useScaledWindowWidth from '../../hooks/useScaledWindowWidth';
import { formatCount } from '../../utils/text';
import Card from '../cards/Card';

const MIN_THREE_COLUMN_WIDTH = 320;
// The first column holds the longest label, "Consistency".
const THREE_COLUMN_WIDTHS = ['37%', '32%', '30%'];
const TWO_COLUMN_WIDTHS = ['50%', '50%'];

/** Shows `figures` of `analysis`. It renders nothing without figures. */
const FigureGrid = ({ figures, analysis, hasLongLabels = false }) => {
  const isNarrow = useScaledWindowWidth() < MIN_THREE_COLUMN_WIDTH;
  const hasTwoColumns = isNarrow || hasLongLabels;
  const columnWidths = hasTwoColumns ? TWO_COLUMN_WIDTHS : THREE_COLUMN_WIDTHS;
  const texts = figures.map(({ key, formatValue }) => formatValue(analysis[key]));
  const rowVariant = useFigureRowVariant(texts);
  if (figures.length === 0) return null;

  return (
    <Card style={styles.grid}>
      {figures.map(({ key, label, color, explanation, minLapCount }, index) => (
        <ExplainedFigure
          key={key}
          label={label}
          value={texts[index]}
          variant={hasTwoColumns ? 'figure' : rowVariant}
          color={color}
          explanation={explanation}
          missingReason={
            analysis[key] === null &&
            `It needs at least ${formatCount(minLapCount, 'included lap')}.`
          }
          style={[styles.cell, { width: columnWidths[index % columnWidths.length] }]}
        />
      ))}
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
});

export default FigureGrid;
