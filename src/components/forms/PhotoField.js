import { faExpand } from '@fortawesome/free-solid-svg-icons/faExpand';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import MenuSheet from '../modals/MenuSheet';
import PhotoSourceSheet from '../photos/PhotoSourceSheet';
import PhotoTiles from '../photos/PhotoTiles';
import PhotoViewer from '../photos/PhotoViewer';

/**
 * Holds a list of up to `maxCount` file paths, or with `maxCount` 1 a single path or null.
 * With `hasCover`, the user chooses which photo comes first.
 */
const PhotoField = ({ name, label, maxCount, hasCover = false }) => {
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
      <PhotoTiles
        paths={paths}
        hasCover={hasCover}
        onPress={setMenuPath}
        onAdd={paths.length < maxCount ? () => setIsAdding(true) : null}
      />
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

export default PhotoField;
