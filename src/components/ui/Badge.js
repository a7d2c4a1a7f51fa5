import { StyleSheet, View } from 'react-native';

import Text from './Text';
import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';

const TONES = {
  highlight: { background: 'highlight', content: 'onHighlight' },
  neutral: { background: 'muted', content: 'secondaryText' },
  warning: { background: 'warningBackground', content: 'warningText' },
  danger: { background: 'dangerBackground', content: 'danger' },
  bestLap: { background: 'bestLap', content: 'surface' },
  onPhoto: { background: 'scrim', content: 'onBrand' },
};

const Badge = ({ label, tone = 'highlight', style }) => {
  const { colors } = useTheme();
  const { background, content } = TONES[tone];

  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }, style]}>
      <Text variant="label" color={content} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: { maxWidth: 160, paddingHorizontal: 10, paddingVertical: 5, borderRadius: RADIUS.pill },
});

export default Badge;
