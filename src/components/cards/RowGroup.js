import { Children } from 'react';
import { View } from 'react-native';

import Card from './Card';
import useThemedStyles from '../../hooks/useThemedStyles';

/** A card of rows with a divider between each pair. */
const RowGroup = ({ children }) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.dividedRow}>
          {row}
        </View>
      ))}
    </Card>
  );
};

const buildStyles = ({ colors }) => ({
  group: { gap: 0, padding: 0, overflow: 'hidden' },
  dividedRow: { borderTopWidth: 1, borderColor: colors.border },
});

export default RowGroup;
