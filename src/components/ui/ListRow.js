import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import IconCircle from './IconCircle';
import Text from './Text';
import Touchable from './Touchable';
import { CARD_PADDING, SPACING } from '../../constants/layout';

/**
 * A row of RowGroup or GroupedList. `value` is a figure at the end; `leading` and `trailing`
 * take any element.
 */
const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  hasChevron = false,
  isDestructive = false,
  ...containerProps
}) => {
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={styles.row} {...containerProps}>
      {icon ? <IconCircle icon={icon} color={isDestructive ? 'danger' : 'primary'} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && <Text variant="figureSmall">{value}</Text>}
      {trailing}
      {hasChevron && <Icon icon={faChevronRight} size={14} color="secondaryText" />}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});

export default ListRow;
