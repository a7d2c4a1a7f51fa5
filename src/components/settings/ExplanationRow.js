import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import IconCircle from '../ui/IconCircle';
import Text from '../ui/Text';

const DANGER_COLORS = { color: 'danger', backgroundColor: 'dangerBackground' };

/** A row of a RowGroup with a paragraph that is never truncated. */
const ExplanationRow = ({ icon, title, text, isDestructive = false }) => (
  <View style={styles.row}>
    <IconCircle icon={icon} {...(isDestructive && DANGER_COLORS)} />
    <View style={styles.text}>
      <Text role="heading" variant="bodyStrong">
        {title}
      </Text>
      <Text color="secondaryText">{text}</Text>
    </View>
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: CARD_PADDING },
  text: { flex: 1, gap: 2 },
});

export default ExplanationRow;
