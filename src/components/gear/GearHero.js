import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getGearCategory } from '../../domain/gearSearch';
import PhotoCard from '../cards/PhotoCard';
import PhotoViewer from '../photos/PhotoViewer';
import Badge from '../ui/Badge';
import Icon from '../ui/Icon';

/** The item's photo, which opens full screen, or else the icon of its category. */
const GearHero = ({ item }) => {
  const [isViewingPhoto, setIsViewingPhoto] = useState(false);
  const stockBadge = item.quantity === 0 && <Badge label="Out of stock" tone="danger" />;

  if (!item.photoPath) {
    return (
      <PhotoCard
        artwork={<Icon icon={getGearCategory(item).icon} size={68} color="highlight" />}
        topEnd={stockBadge}
        style={styles.iconCard}
      />
    );
  }

  return (
    <>
      <PhotoCard
        aria-label="View photo"
        photoPath={item.photoPath}
        topEnd={stockBadge}
        onPress={() => setIsViewingPhoto(true)}
      />
      {isViewingPhoto && (
        <PhotoViewer paths={[item.photoPath]} onClose={() => setIsViewingPhoto(false)} />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  iconCard: { aspectRatio: 2.4 },
});

export default GearHero;
