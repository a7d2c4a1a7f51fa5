import { View } from 'react-native';

import { RADIUS } from '../../constants/layout';
import { useTheme } from '../../contexts/ThemeContext';
import useThemedStyles from '../../hooks/useThemedStyles';

/** `progress` is a fraction, clamped to the range from 0 to 1. */
const ProgressBar = ({ label, progress, color = 'highlight' }) => {
  const { colors } = useTheme();
  const styles = useThemedStyles(buildStyles);
  const percent = Math.min(Math.max(progress, 0), 1) * 100;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.round, backgroundColor: colors.border },
  fill: { height: 6, borderRadius: RADIUS.round },
});

export default ProgressBar;
