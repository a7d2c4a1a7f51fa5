import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faGripLines } from '@fortawesome/free-solid-svg-icons/faGripLines';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import ChecklistCheckbox from './ChecklistCheckbox';
import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import MenuButton from '../modals/MenuButton';
import IconButton from '../ui/IconButton';
import SwipeToDelete from '../ui/SwipeToDelete';
import Text from '../ui/Text';

/** The menu repeats the drag and the swipe. `onMove` receives the change of the item's index. */
const ChecklistRow = ({ item, isFirst, isLast, onMove, onEdit, onDelete }) => {
  const styles = useThemedStyles(buildStyles);
  const startDrag = useReorderableDrag();

  return (
    <View style={styles.card}>
      <SwipeToDelete onDelete={onDelete}>
        <View style={styles.row}>
          <View style={styles.item}>
            {item.eventId ? (
              <ChecklistCheckbox item={item} />
            ) : (
              <Text style={styles.templateText}>{item.text}</Text>
            )}
          </View>
          <MenuButton
            label={`Options for ${item.text}`}
            title={item.text}
            size={16}
            color="secondaryText"
            items={[
              { icon: faPen, title: 'Edit', onPress: onEdit },
              !isFirst && { icon: faArrowUp, title: 'Move up', onPress: () => onMove(-1) },
              !isLast && { icon: faArrowDown, title: 'Move down', onPress: () => onMove(1) },
              { icon: faTrashCan, title: 'Delete', isDestructive: true, onPress: onDelete },
            ]}
          />
          <IconButton
            aria-hidden
            icon={faGripLines}
            label={`Drag ${item.text}`}
            size={16}
            color="secondaryText"
            onPressIn={startDrag}
          />
        </View>
      </SwipeToDelete>
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  card: {
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.button,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  item: { flex: 1 },
  templateText: { paddingLeft: CARD_PADDING, paddingVertical: SPACING.md },
});

export default ChecklistRow;
