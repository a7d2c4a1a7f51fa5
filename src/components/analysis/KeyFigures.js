import { StyleSheet, View } from 'react-native';

import { useFigureRowVariant } from './figureVariants';
import { SPACING } from '../../constants/layout';
import { KEY_FIGURES } from '../../domain/sessionFigures';
import Figure from '../ui/Figure';

/** The best lap, average and consistency of `analysis`, in one row. */
const KeyFigures = ({ analysis, style }) => {
  const texts = KEY_FIGURES.map(({ key, formatValue }) => formatValue(analysis[key]));
  const variant = useFigureRowVariant(texts);

  return (
    <View style={[styles.row, style]}>
      {KEY_FIGURES.map(({ key, label, color }, index) => (
        <Figure key={key} label={label} value={texts[index]} variant={variant} color={color} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.sm },
});

export default KeyFigures;
