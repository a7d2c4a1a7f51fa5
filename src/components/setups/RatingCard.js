import { StyleSheet, View } from 'react-native';

import RatingStars from './RatingStars';
import { SPACING } from '../../constants/layout';
import Card from '../cards/Card';
import Text from '../ui/Text';

const RATING_NAMES = ['Not rated', 'Undrivable', 'A handful', 'Decent', 'Quick', 'Dialed in'];

const RatingCard = ({ rating, onChange }) => (
  <Card style={styles.card}>
    <View style={styles.text}>
      <Text variant="bodyStrong">Rating</Text>
      <Text variant="caption" color="secondaryText">
        {RATING_NAMES[rating ?? 0]}
      </Text>
    </View>
    <RatingStars rating={rating} onChange={onChange} />
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 0,
    paddingVertical: SPACING.sm,
  },
  text: { flexGrow: 1, flexBasis: 72 },
});

export default RatingCard;
