import { useWindowDimensions, View } from 'react-native';

import UnreadBadge from './UnreadBadge';
import { RADIUS, SPACING } from '../../constants/layout';
import { formatUnreadCount } from '../../domain/club/chat';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const COMPACT_SCREEN_WIDTH = 360;

/** The tabs of a club. `unreadCount` is shown on the chat tile. */
const SectionTiles = ({ sections, value, unreadCount, onChange }) => {
  const styles = useThemedStyles(buildStyles);
  const isCompact = useWindowDimensions().width < COMPACT_SCREEN_WIDTH;

  const renderTile = (section) => {
    const isSelected = section.value === value;
    const hasBadge = section.value === 'chat' && unreadCount > 0;
    const color = isSelected ? 'onHighlight' : 'onBrand';
    return (
      <Touchable
        key={section.value}
        role="tab"
        aria-selected={isSelected}
        aria-label={hasBadge ? `Chat, ${formatUnreadCount(unreadCount)} unread` : section.label}
        style={[styles.tile, isSelected && styles.selectedTile]}
        onPress={() => onChange(section.value)}
      >
        <Icon icon={section.icon} color={color} />
        <Text
          variant="tab"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={isCompact && styles.compactLabel}
        >
          {section.label}
        </Text>
        {hasBadge && <UnreadBadge count={unreadCount} style={styles.badge} />}
      </Touchable>
    );
  };

  return (
    <View role="tablist" style={[styles.tiles, isCompact && styles.compactTiles]}>
      {sections.map(renderTile)}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  tiles: { flexDirection: 'row', gap: 5, marginHorizontal: -SPACING.xs },
  compactTiles: { gap: 3, marginHorizontal: -SPACING.sm },
  tile: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    gap: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.onBrandBorder,
    borderRadius: RADIUS.input,
  },
  selectedTile: { borderColor: colors.onBrand, backgroundColor: colors.onBrand },
  compactLabel: { fontSize: 10 },
  badge: { position: 'absolute', top: -7, right: -4 },
});

export default SectionTiles;
