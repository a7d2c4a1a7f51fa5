import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import FieldFrame from './FieldFrame';
import { RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import MenuSheet from '../modals/MenuSheet';
import Photo from '../photos/Photo';
import PhotoSourceSheet from '../photos/PhotoSourceSheet';
import PhotoViewer from '../photos/PhotoViewer';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const TILE_SIZE = 82;

/**
 * Holds a list of up to `maxCount` file paths, or with `maxCount` 1 a single path or null.
 * With `hasCover`, the user chooses which photo comes first.
 */
const PhotoField = ({ name, label, maxCount, hasCover = false }) => {
  const styles = useThemedStyles(buildStyles);
  const {
    field: { value, onChange },
  } = useController({ name });
  const [isAdding, setIsAdding] = useState(false);
  const [menuPath, setMenuPath] = useState(null);
  const [viewedPath, setViewedPath] = useState(null);
  const paths = [value].flat().filter(Boolean);
  const otherPaths = paths.filter((path) => path !== menuPath);
  const setPaths = (newPaths) => onChange(maxCount === 1 ? (newPaths[0] ?? null) : newPaths);

  const menuItems = [
    { icon: faExpand, title: 'View photo', onPress: () => setViewedPath(menuPath) },
    hasCover &&
      menuPath !== paths[0] && {
        icon: faStar,
        title: 'Use as cover',
        onPress: () => setPaths([menuPath, ...otherPaths]),
      },
    {
      icon: faTrashCan,
      title: 'Remove photo',
      isDestructive: true,
      onPress: () => setPaths(otherPaths),
    },
  ];

  return (
    <FieldFrame label={label}>
      <View style={styles.tiles}>
        {paths.map((path, index) => (
          <Touchable key={path} aria-label={`Photo ${index + 1}`} onPress={() => setMenuPath(path)}>
            <Photo path={path} style={styles.tile} />
            {hasCover && index === 0 && <Badge label="Cover" style={styles.coverBadge} />}
          </Touchable>
        ))}
        {paths.length < maxCount && (
          <Touchable style={[styles.tile, styles.addTile]} onPress={() => setIsAdding(true)}>
            <Icon icon={faCamera} size={22} color="primary" />
            <Text variant="tab" color="secondaryText">
              Add photo
            </Text>
          </Touchable>
        )}
      </View>
      {isAdding && (
        <PhotoSourceSheet
          maxCount={maxCount - paths.length}
          onPick={(newPaths) => setPaths([...paths, ...newPaths])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {menuPath && <MenuSheet title="Photo" items={menuItems} onClose={() => setMenuPath(null)} />}
      {viewedPath && (
        <PhotoViewer
          paths={paths}
          initialIndex={paths.indexOf(viewedPath)}
          onClose={() => setViewedPath(null)}
        />
      )}
    </FieldFrame>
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

export default PhotoField;
