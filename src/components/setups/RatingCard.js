import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatCount } from '../../utils/text';
import Card from '../cards/Card';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';

const RATING_NAMES = ['Not rated', 'Undrivable', 'A handful', 'Decent', 'Quick', 'Dialed in'];
const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Edits `rating`, which may be null. A second press on the selected star clears it. */
const RatingCard = ({ rating, onChange }) => (
  <Card style={styles.card}>
    <View style={styles.text}>
      <Text variant="bodyStrong">Rating</Text>
      <Text variant="caption" color="secondaryText">
        {RATING_NAMES[rating ?? 0]}
      </Text>
    </View>
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {STAR_COUNTS.map((starCount) => (
        <IconButton
          key={starCount}
          role="radio"
          aria-checked={starCount === rating}
          icon={faStar}
          label={formatCount(starCount, 'star')}
          size={starCount <= rating ? 28 : 18}
          color={starCount <= rating ? 'highlight' : 'secondaryText'}
          onPress={() => onChange(starCount === rating ? null : starCount)}
        />
      ))}
    </View>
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
  stars: { flexDirection: 'row' },
  text: { flexGrow: 1, flexBasis: 72 },
});

export default RatingCard;
