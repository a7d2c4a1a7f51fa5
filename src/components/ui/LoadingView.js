import { View } from 'react-native';

import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import RowGroup from '../cards/RowGroup';

const TITLE_WIDTHS = ['62%', '48%', '70%', '54%', '40%'];

/** Placeholder rows. During a first sync, SyncBanner shows the progress above them. */
const LoadingView = () => {
  const styles = useThemedStyles(buildStyles);

  return (
    <View accessible role="progressbar" aria-label="Loading">
      <RowGroup>
        {TITLE_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.subtitleLine]} />
            </View>
          </View>
        ))}
      </RowGroup>
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: CARD_PADDING },
  circle: { width: 36, height: 36, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  lines: { flex: 1, gap: SPACING.sm },
  line: { height: 12, borderRadius: RADIUS.round, backgroundColor: colors.muted },
  subtitleLine: { width: '30%', height: 8 },
});

export default LoadingView;
