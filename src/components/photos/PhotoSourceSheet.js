import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../contexts/ServicesContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { importFile } from '../../store/localFiles';
import RowGroup from '../cards/RowGroup';
import Sheet from '../modals/Sheet';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';

/** Offers the camera and the gallery, and passes the file paths of up to `maxCount` photos on. */
const PhotoSourceSheet = ({ maxCount = 1, onPick, onClose }) => {
  const dispatch = useDispatch();
  const { photoPicker, system } = useServices();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  const {
    runAction: importPhotos,
    isRunning,
    errorMessage,
  } = useAsyncAction(async (pickUris) => {
    try {
      const uris = (await pickUris(maxCount)).slice(0, maxCount);
      if (uris.length === 0) return;
      onPick(await Promise.all(uris.map((uri) => dispatch(importFile(uri)))));
      onClose();
    } catch (error) {
      if (error.code !== 'camera_permission_denied') throw error;
      setIsCameraDenied(true);
    }
  });

  return (
    <Sheet title="Add a photo" onClose={onClose}>
      {isCameraDenied && (
        <Notice action={{ label: 'Settings', onPress: system.openSettings }}>
          Rostrum needs the camera to take a photo. Allow it in system settings.
        </Notice>
      )}
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <RowGroup>
        <ListRow
          icon={faCamera}
          title="Take a photo"
          disabled={isRunning}
          onPress={() => importPhotos(photoPicker.takePhoto)}
        />
        <ListRow
          icon={faImages}
          title="Choose from gallery"
          disabled={isRunning}
          onPress={() => importPhotos(photoPicker.choosePhotos)}
        />
      </RowGroup>
    </Sheet>
  );
};

export default PhotoSourceSheet;
