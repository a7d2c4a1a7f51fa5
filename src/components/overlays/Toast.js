import { useEffect } from 'react';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { useCurrentToast, useShowToast } from '../../contexts/ToastContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';

const DURATION_MS = 4000;

const Toast = () => {
  const styles = useThemedStyles(buildStyles);
  const toast = useCurrentToast();
  const showToast = useShowToast();
  useAnnouncement(toast?.message);

  // Snackbar's own timer would not restart for a new toast with the same message.
  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => showToast(null), DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, showToast]);

  if (!toast) return null;

  return (
    <Snackbar
      key={toast.message}
      visible
      accessibilityLiveRegion="none"
      duration={Infinity}
      action={
        toast.action && {
          ...toast.action,
          contentStyle: styles.action,
          labelStyle: styles.actionLabel,
        }
      }
      wrapperStyle={styles.wrapper}
      style={styles.toast}
      onDismiss={() => showToast(null)}
    >
      <Text color="onBrand">{toast.message}</Text>
    </Snackbar>
  );
};

const buildStyles = ({ colors }) => ({
  // Clears the tab bar or a footer, and the add button above it.
  wrapper: { bottom: 132 },
  toast: { borderRadius: RADIUS.button, backgroundColor: colors.brandRaised },
  action: { minHeight: MIN_TOUCH_SIZE },
  actionLabel: { ...TEXT_STYLES.bodyStrong, color: colors.highlight },
});

export default Toast;
