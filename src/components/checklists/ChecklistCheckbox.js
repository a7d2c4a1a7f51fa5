import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import useThemedStyles from '../../hooks/useThemedStyles';
import { setChecklistItemsDone } from '../../store/checklists';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

/** Ticks or unticks `item`, then calls `onToggled`. */
const ChecklistCheckbox = ({ item, onToggled }) => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const styles = useThemedStyles(buildStyles);

  const handlePress = () => {
    dispatch(setChecklistItemsDone([item], !item.done));
    haptics.playSelection();
    onToggled?.();
  };

  return (
    <Touchable role="checkbox" aria-checked={item.done} style={styles.row} onPress={handlePress}>
      <View style={[styles.circle, item.done && styles.doneCircle]}>
        {item.done && <Icon icon={faCheck} size={13} color="surface" />}
      </View>
      <Text color={item.done ? 'secondaryText' : 'text'} style={styles.text}>
        {item.text}
      </Text>
    </Touchable>
  );
};

const buildStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  circle: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.secondaryText,
    borderRadius: RADIUS.round,
  },
  doneCircle: { borderColor: colors.faster, backgroundColor: colors.faster },
  text: { flex: 1 },
});

export default ChecklistCheckbox;
