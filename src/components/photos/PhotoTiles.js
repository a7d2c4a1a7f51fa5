import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { View } from 'react-native';

import Photo from './Photo';
import { RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const TILE_SIZE = 80;

/** Thumbnails that call `onPress(path)`. With `onAdd`, a last tile adds a photo. */
const PhotoTiles = ({ paths, hasCover = false, onPress, onAdd }) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <View style={styles.tiles}>
      {paths.map((path, index) => (
        <Touchable key={path} aria-label={`Photo ${index + 1}`} onPress={() => onPress(path)}>
          <Photo path={path} style={styles.tile} />
          {hasCover && index === 0 && <Badge label="Cover" style={styles.coverBadge} />}
        </Touchable>
      ))}
      {onAdd && (
        <Touchable style={[styles.tile, styles.addTile]} onPress={onAdd}>
          <Icon icon={faCamera} size={22} color="primary" />
          <Text variant="tab" color="secondaryText">
            Add photo
          </Text>
        </Touchable>
      )}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS.card },
  addTile: {
    alignItems: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.secondaryText,
    backgroundColor: colors.surface,
  },
  coverBadge: { position: 'absolute', bottom: SPACING.xs, alignSelf: 'center' },
});

export default PhotoTiles;
