import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { SCREEN_GUTTER, SPACING } from '../../../constants/layout';
import { useServices } from '../../../contexts/ServicesContext';
import useDeviceValue from '../../../hooks/useDeviceValue';
import useNotificationPermission from '../../../hooks/useNotificationPermission';
import useThemedStyles from '../../../hooks/useThemedStyles';
import { selectUser } from '../../../store/auth/authSlice';
import Button from '../../ui/Button';
import Icon from '../../ui/Icon';
import IconButton from '../../ui/IconButton';
import Text from '../../ui/Text';

/** Offers the notification permission above the thread, until it is granted or dismissed. */
const NotificationPrompt = () => {
  const styles = useThemedStyles(buildStyles);
  const { system } = useServices();
  const { chatNotifications } = useSelector(selectUser);
  const { status, requestPermission } = useNotificationPermission();
  const [isDismissed, setIsDismissed] = useDeviceValue('isChatPromptDismissed', false);

  const promptsByStatus = {
    undetermined: {
      message: 'Get notified of new messages.',
      action: { label: 'Turn on', onPress: requestPermission },
    },
    denied: {
      message: 'Allow notifications to hear of new messages.',
      action: {
        label: 'Settings',
        'aria-label': 'Open phone settings',
        onPress: system.openSettings,
      },
    },
  };
  const prompt = promptsByStatus[status];
  if (!prompt || !chatNotifications || isDismissed) return null;

  return (
    <View style={styles.prompt}>
      <Icon icon={faBell} size={16} color="primary" />
      <Text variant="captionStrong" style={styles.message}>
        {prompt.message}
      </Text>
      <Button variant="muted" isPill {...prompt.action} />
      <IconButton
        icon={faXmark}
        label="Dismiss"
        size={16}
        color="secondaryText"
        onPress={() => setIsDismissed(true)}
      />
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  prompt: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SCREEN_GUTTER,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingHorizontal: SPACING.sm },
});

export default NotificationPrompt;
