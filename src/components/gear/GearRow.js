import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { getGearCategory } from '../../domain/gearSearch';
import { formatNumber } from '../../utils/numbers';
import Photo from '../photos/Photo';
import Badge from '../ui/Badge';
import ListRow from '../ui/ListRow';

const GearRow = ({ item, onOpen }) => (
  <ListRow
    icon={item.photoPath ? null : getGearCategory(item).icon}
    leading={item.photoPath && <Photo path={item.photoPath} label="" style={styles.thumbnail} />}
    title={item.name}
    subtitle={item.location}
    value={item.quantity > 0 && `×${formatNumber(item.quantity)}`}
    trailing={item.quantity === 0 && <Badge label="Out of stock" tone="danger" />}
    onPress={() => onOpen(item.id)}
  />
);

const styles = StyleSheet.create({
  thumbnail: { width: 36, height: 36, borderRadius: RADIUS.input },
});

export default memo(GearRow);
