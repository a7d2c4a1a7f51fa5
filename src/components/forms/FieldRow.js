import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';

/** Lays its children out side by side, with equal widths. */
const FieldRow = ({ children }) => (
  <View style={styles.row}>
    {Children.toArray(children).map((field) => (
      <View key={field.key} style={styles.column}>
        {field}
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});

export default FieldRow;
