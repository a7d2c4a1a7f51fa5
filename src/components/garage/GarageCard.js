import { StyleSheet } from 'react-native';

import { POWER_TYPES } from '../../constants/garage';
import { getOptionLabel } from '../../utils/text';
import BuggyArtwork from '../artwork/BuggyArtwork';
import PhotoCard from '../cards/PhotoCard';
import Badge from '../ui/Badge';
import Text from '../ui/Text';

const GarageCard = ({ car, onPress }) => (
  <PhotoCard
    photoPath={car.photoPaths[0]}
    artwork={<BuggyArtwork style={styles.artwork} />}
    topStart={
      <>
        {Boolean(car.scale) && <Badge label={car.scale} tone="onPhoto" />}
        <Badge label={getOptionLabel(POWER_TYPES, car.powerType)} tone="onPhoto" />
      </>
    }
    bottom={
      <Text variant="title" color="onBrand" numberOfLines={1}>
        {car.name}
      </Text>
    }
    onPress={onPress}
  />
);

const styles = StyleSheet.create({
  artwork: { width: '74%', marginBottom: '7%' },
});

export default GarageCard;
