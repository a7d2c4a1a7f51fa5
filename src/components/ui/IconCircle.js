import { StyleSheet, View } from 'react-native';

import Icon from './Icon';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const IconCircle = ({ icon, size = 36, color = 'primary', backgroundColor = 'muted' }) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[backgroundColor] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.46)} color={color} />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: RADIUS.round, alignItems: 'center', justifyContent: 'center' },
});

export default IconCircle;
