import { StyleSheet } from 'react-native';

import Icon from './Icon';
import IconCircle from './IconCircle';
import Touchable from './Touchable';

/** The default color suits the header. `backgroundColor` puts the icon on a circle. */
const IconButton = ({
  icon,
  label,
  color = 'onBrand',
  size = 20,
  backgroundColor,
  style,
  ...touchableProps
}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
    {backgroundColor ? (
      <IconCircle icon={icon} color={color} backgroundColor={backgroundColor} />
    ) : (
      <Icon icon={icon} size={size} color={color} />
    )}
  </Touchable>
);

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

export default IconButton;
