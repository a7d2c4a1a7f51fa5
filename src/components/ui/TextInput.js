import { useState } from 'react';
import { TextInput as NativeTextInput, View } from 'react-native';

import Icon from './Icon';
import Text from './Text';
import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import useThemedStyles from '../../hooks/useThemedStyles';

/** The frame shared by text inputs and by the buttons that open a picker. */
export const buildInputFrameStyle = (colors) => ({
  minHeight: 48,
  flexDirection: 'row',
  alignItems: 'center',
  borderWidth: 1,
  borderColor: colors.border,
  borderRadius: RADIUS.input,
  backgroundColor: colors.surface,
});

/** `icon` precedes the text; `unit` (text) and `trailing` (an element) follow it. */
const TextInput = ({ icon, unit, trailing, hasError = false, onBlur, style, ...inputProps }) => {
  const { colors, isDark } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {icon && <Icon icon={icon} size={16} color="secondaryText" style={styles.icon} />}
      <NativeTextInput
        placeholderTextColor={colors.secondaryText}
        selectionColor={colors.highlight}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {Boolean(unit) && (
        <Text variant="caption" color="secondaryText" style={styles.unit}>
          {unit}
        </Text>
      )}
      {trailing}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  frame: buildInputFrameStyle(colors),
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { marginLeft: CARD_PADDING, marginRight: -SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    color: colors.text,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 84, textAlignVertical: 'top' },
  unit: { marginRight: CARD_PADDING },
});

export default TextInput;
