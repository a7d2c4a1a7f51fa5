import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

/** One line that shows the result of `computeChecklistProgress`. */
const ChecklistProgress = ({ progress: { fraction, text } }) => (
  <View style={styles.row}>
    <Text variant="caption" color="secondaryText">
      Checklist
    </Text>
    <View style={styles.bar}>
      <ProgressBar
        label="Checklist progress"
        progress={fraction}
        color={fraction === 1 ? 'faster' : 'highlight'}
      />
    </View>
    <Text variant="captionStrong">{text}</Text>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  bar: { flex: 1 },
});

export default ChecklistProgress;
