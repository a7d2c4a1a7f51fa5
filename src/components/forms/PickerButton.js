import { CARD_PADDING, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import { buildInputFrameStyle } from '../ui/TextInput';
import Touchable from '../ui/Touchable';

/** Looks like a text input and opens a picker. It shows `placeholder` when `text` is empty. */
const PickerButton = ({ label, text, placeholder, icon, hasError = false, onPress }) => {
  const styles = useThemedStyles(buildStyles);

  return (
    <Touchable
      aria-label={`${label}: ${text || placeholder}`}
      style={[styles.button, hasError && styles.invalid]}
      onPress={onPress}
    >
      <Text color={text ? 'text' : 'secondaryText'} numberOfLines={1} style={styles.text}>
        {text || placeholder}
      </Text>
      <Icon icon={icon} size={16} color="secondaryText" />
    </Touchable>
  );
};

const buildStyles = ({ colors }) => ({
  button: { ...buildInputFrameStyle(colors), gap: SPACING.sm, paddingHorizontal: CARD_PADDING },
  invalid: { borderColor: colors.danger },
  text: { flex: 1 },
});

export default PickerButton;
