import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { range } from 'd3-array';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../utils/text';
import Icon from '../ui/Icon';

const RatingStars = ({ rating }) => (
  <View role="img" aria-label={formatCount(rating, 'star')} style={styles.stars}>
    {range(rating).map((index) => (
      <Icon key={index} icon={faStar} size={14} color="highlight" />
    ))}
  </View>
);

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
});

export default RatingStars;
