import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import RECORD_FIELDS from '../../constants/recordFields.json';
import { formatCount } from '../../utils/text';
import Icon from '../ui/Icon';
import IconButton from '../ui/IconButton';

const STAR_COUNTS = range(1, RECORD_FIELDS.setups.rating.maximum + 1);

/** Shows `rating`, which may be null. With `onChange`, a second press on a star clears it. */
const RatingStars = ({ rating, onChange }) => {
  const getColor = (starCount) => (starCount <= rating ? 'highlight' : 'border');

  if (!onChange) {
    return (
      <View role="img" aria-label={formatCount(rating, 'star')} style={styles.stars}>
        {STAR_COUNTS.map((starCount) => (
          <Icon key={starCount} icon={faStar} size={14} color={getColor(starCount)} />
        ))}
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label="Rating" style={styles.stars}>
      {STAR_COUNTS.map((starCount) => (
        <IconButton
          key={starCount}
          role="radio"
          aria-checked={starCount === rating}
          icon={faStar}
          label={formatCount(starCount, 'star')}
          size={28}
          color={getColor(starCount)}
          onPress={() => onChange(starCount === rating ? null : starCount)}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});

export default RatingStars;
