import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import IconButton from './IconButton';
import { RADIUS, SCREEN_GUTTER } from '../../constants/layout';
import { FLOATING_SHADOW } from '../../constants/theme';
import useBottomInset from '../../hooks/useBottomInset';
import useThemedStyles from '../../hooks/useThemedStyles';

export const ADD_BUTTON_SIZE = 56;

/** The floating button for a screen's main action. Render it last inside Screen. */
const AddButton = ({ label, onPress }) => {
  const styles = useThemedStyles(buildStyles);
  const bottom = useBottomInset() + SCREEN_GUTTER;

  return (
    <IconButton
      icon={faPlus}
      label={label}
      size={22}
      color="onHighlight"
      style={[styles.button, { bottom }]}
      onPress={onPress}
    />
  );
};

const buildStyles = ({ colors }) => ({
  button: {
    position: 'absolute',
    right: SCREEN_GUTTER,
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    borderRadius: RADIUS.round,
    backgroundColor: colors.highlight,
    boxShadow: FLOATING_SHADOW,
  },
});

export default AddButton;
