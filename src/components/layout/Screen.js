import { View } from 'react-native';

import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import useBottomInset from '../../hooks/useBottomInset';
import useThemedStyles from '../../hooks/useThemedStyles';
import SyncBanner from '../overlays/SyncBanner';
import RunningSessionBar from '../timer/RunningSessionBar';

/** The frame of a signed-in screen. `footer` holds buttons that stay below the content. */
const Screen = ({
  header,
  footer,
  hasSyncBanner = true,
  hasRunningSessionBar = true,
  children,
}) => {
  const styles = useThemedStyles(buildStyles);
  const paddingBottom = Math.max(useBottomInset(), SPACING.md);

  return (
    <View style={styles.screen}>
      {header}
      {hasRunningSessionBar && <RunningSessionBar />}
      {hasSyncBanner && <SyncBanner />}
      <View style={styles.content}>{children}</View>
      {footer && <View style={[styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});

export default Screen;
