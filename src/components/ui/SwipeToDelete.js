import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { View } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';

import Icon from './Icon';
import { SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';

const DELETE_DISTANCE = 72;
// The library's default of 2 points turns an unsteady tap into a swipe.
const SWIPE_START_DISTANCE = 12;

/** Calls `onDelete` after a swipe to the left. The row must also offer a visible way to delete. */
const SwipeToDelete = ({ onDelete, children }) => {
  const styles = useThemedStyles(buildStyles);

  const handleSwipeEnd = (_, { translateX }) => {
    if (translateX <= -DELETE_DISTANCE) onDelete();
  };

  return (
    <SwipeRow
      disableRightSwipe
      closeOnRowPress={false}
      recalculateHiddenLayout
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      swipeGestureEnded={handleSwipeEnd}
    >
      <View style={styles.action}>
        <Icon icon={faTrashCan} color="danger" />
      </View>
      <View style={styles.content}>{children}</View>
    </SwipeRow>
  );
};

const buildStyles = ({ colors }) => ({
  action: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: SPACING.xl,
    backgroundColor: colors.dangerBackground,
  },
  content: { backgroundColor: colors.surface },
});

export default SwipeToDelete;
