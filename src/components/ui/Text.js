import { Children } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { TEXT_STYLES } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import useAnnouncement from '../../hooks/useAnnouncement';

// On a phone, the alert role alone announces nothing.
const AlertText = (textProps) => {
  useAnnouncement(Children.toArray(textProps.children).join(''));

  return <NativeText {...textProps} />;
};

/** `variant` is a key of TEXT_STYLES, and `color` a key of `theme.colors`. */
const Text = ({ variant = 'body', color = 'text', align, style, ...textProps }) => {
  const { colors } = useTheme();
  const TextComponent = textProps.role === 'alert' ? AlertText : NativeText;

  return (
    <TextComponent
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], textAlign: align },
        style,
        textProps.adjustsFontSizeToFit && styles.fitted,
      ]}
      {...textProps}
    />
  );
};

const styles = StyleSheet.create({
  // Fitting leaves a fixed line height unchanged, so in a lower box the font would drop to 4 points.
  fitted: { lineHeight: undefined, includeFontPadding: false },
});

export default Text;
