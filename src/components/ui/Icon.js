import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';

/** A decorative icon. Import `icon` by path, because the package's index bundles every icon. */
const Icon = ({ icon, size = 18, color = 'text', style }) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={style}>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
};

export default memo(Icon);
