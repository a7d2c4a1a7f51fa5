import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { POWER_TYPES } from '../../constants/garage';
import { describeLastService } from '../../domain/garage/carSummary';
import { getPaletteForId } from '../../domain/palettes';
import { useRecordsByField } from '../../hooks/useRecords';
import { formatNumber } from '../../utils/numbers';
import { getOptionLabel, joinDetails } from '../../utils/text';
import BuggyArtwork from '../artwork/BuggyArtwork';
import PhotoCard from '../cards/PhotoCard';
import Badge from '../ui/Badge';
import Text from '../ui/Text';

const GarageCard = ({ car, dueCount, onPress }) => {
  const logs = useRecordsByField('maintenanceLogs', 'carId', car.id);
  const lastService = useMemo(() => describeLastService(logs), [logs]);
  const palette = getPaletteForId(car.id);
  const powerType = getOptionLabel(POWER_TYPES, car.powerType);
  const dueLabel = dueCount > 0 && `${formatNumber(dueCount)} due`;

  return (
    <PhotoCard
      aria-label={joinDetails(car.name, car.scale, powerType, lastService, dueLabel)}
      photoPath={car.photoPaths[0]}
      palette={palette}
      artwork={<BuggyArtwork color={palette.body} style={styles.artwork} />}
      topStart={
        <>
          {Boolean(car.scale) && <Badge label={car.scale} tone="onPhoto" style={styles.scale} />}
          <Badge label={powerType} tone="onPhoto" />
        </>
      }
      topEnd={dueLabel && <Badge label={dueLabel} />}
      bottom={
        <>
          <Text variant="title" color="onBrand" numberOfLines={1}>
            {car.name}
          </Text>
          <Text variant="caption" color="onBrandSecondary" numberOfLines={1}>
            {lastService}
          </Text>
        </>
      }
      onPress={onPress}
    />
  );
};

const styles = StyleSheet.create({
  artwork: { width: '74%', marginBottom: '7%' },
  scale: { flexShrink: 1 },
});

export default GarageCard;
