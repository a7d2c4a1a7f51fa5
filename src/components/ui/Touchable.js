import { Pressable, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/layout';

/** The base of every control: a thumb-sized target with a role and a pressed state. */
const Touchable = ({ role = 'button', disabled, style, ...pressableProps }) => (
  <Pressable
    role={role}
    disabled={disabled}
    style={({ pressed }) => [
      styles.target,
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});

export default Touchable;
