import { useState } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import { useServices } from '../../contexts/ServicesContext';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/**
 * The large Start or Lap button. `onTouchDown` receives the touch's own monotonic timestamp.
 * It is a plain responder, because Pressable ignores a tap while another finger rests on it.
 */
const TimerButton = ({ label, message, onTouchDown, style }) => {
  const { clock } = useServices();
  const styles = useThemedStyles(buildStyles);
  const [isPressed, setIsPressed] = useState(false);
  const handleTouchEnd = () => setIsPressed(false);

  const handleTouchStart = ({ nativeEvent }) => {
    onTouchDown(nativeEvent.timestamp);
    setIsPressed(true);
  };

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityHint={message}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={[styles.button, isPressed && styles.pressed, style]}
      onAccessibilityAction={() => onTouchDown(clock.getMonotonicTimeMs())}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchStart}
      onResponderEnd={handleTouchEnd}
      onResponderTerminate={handleTouchEnd}
    >
      <Text variant="timer" color="onHighlight" allowFontScaling={false} style={styles.label}>
        {label}
      </Text>
      {message && (
        <Text variant="control" color="onHighlight" align="center">
          {message}
        </Text>
      )}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
    borderRadius: RADIUS.photoCard + SPACING.sm,
    backgroundColor: colors.highlight,
    pointerEvents: 'box-only',
    userSelect: 'none',
  },
  pressed: { opacity: 0.65 },
  label: { fontSize: 80, lineHeight: 92, letterSpacing: 4, textTransform: 'uppercase' },
});

export default TimerButton;
