import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { SYNC_APPEARANCES } from '../../constants/syncAppearances';
import { useTheme } from '../../contexts/ThemeContext';
import { selectSyncSummary } from '../../store/sync/syncSummary';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

// Most changes are sent within this time, and a banner that flashed would shift the content.
const SENDING_DELAY_MS = 2000;

const DelayedBanner = ({ status, message }) => {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(status !== 'sending');
  const { icon, color, backgroundColor } = SYNC_APPEARANCES[status];

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), SENDING_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (status === 'sending' && !hasDelayElapsed) return null;

  return (
    <Touchable
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[backgroundColor] }]}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Icon icon={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color} style={styles.message}>
        {message}
      </Text>
      <Icon icon={faChevronRight} size={12} color={color} />
    </Touchable>
  );
};

const SyncBanner = () => {
  const summary = useSelector(selectSyncSummary, shallowEqual);

  return summary.status === 'synced' ? null : <DelayedBanner {...summary} />;
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.xs,
  },
  message: { flex: 1 },
});

export default SyncBanner;
