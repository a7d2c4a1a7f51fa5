import { View } from 'react-native';

import Text from './Text';

/** A number above its uppercase label. */
const Figure = ({
  label,
  value,
  variant = 'figure',
  isOnBrand = false,
  color = isOnBrand ? 'onBrand' : 'text',
  align,
  style,
}) => (
  <View accessible role="group" aria-label={`${label}: ${value}`} style={style}>
    <Text variant={variant} color={color} align={align} numberOfLines={1} adjustsFontSizeToFit>
      {value}
    </Text>
    <Text variant="label" color={isOnBrand ? 'onBrandSecondary' : 'secondaryText'} align={align}>
      {label}
    </Text>
  </View>
);

export default Figure;
