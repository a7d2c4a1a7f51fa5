import { Snackbar } from 'react-native-paper';

import { RADIUS } from '../../constants/layout';
import { TEXT_STYLES } from '../../constants/typography';
import { useCurrentToast, useShowToast } from '../../contexts/ToastContext';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';

const DURATION_MS = 4000;

const Toast = () => {
  const styles = useThemedStyles(buildStyles);
  const toast = useCurrentToast();
  const showToast = useShowToast();
  if (!toast) return null;

  return (
    <Snackbar
      key={toast.message}
      visible
      duration={DURATION_MS}
      action={toast.action && { ...toast.action, labelStyle: styles.actionLabel }}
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
  actionLabel: { ...TEXT_STYLES.bodyStrong, color: colors.highlight },
});

export default Toast;
