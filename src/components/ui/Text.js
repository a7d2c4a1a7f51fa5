import { Text as NativeText } from 'react-native';

import { TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';

/** `variant` is a key of TEXT_STYLES, and `color` a key of `theme.colors`. */
const Text = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();

  return (
    <NativeText
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
};

export default Text;
