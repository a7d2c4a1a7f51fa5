import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../contexts/ServicesContext';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import { updateUser } from '../../store/auth/accountThunks';
import { selectUser } from '../../store/auth/authSlice';
import Notice from '../ui/Notice';

/** Says why reminders do not notify on this device, and offers the remedy. */
const NotificationNotice = () => {
  const dispatch = useDispatch();
  const { system } = useServices();
  const user = useSelector(selectUser);
  const { status, requestPermission } = useNotificationPermission();

  if (!user.reminderNotifications) {
    const enableNotifications = () => dispatch(updateUser({ reminderNotifications: true }));
    return (
      <Notice
        tone="info"
        icon={faBellSlash}
        action={{ label: 'Turn on', onPress: enableNotifications }}
      >
        Reminder notifications are off. Due items still show in the garage.
      </Notice>
    );
  }
  if (status === null || status === 'granted') return null;

  const action =
    status === 'denied'
      ? { label: 'Settings', onPress: system.openSettings }
      : { label: 'Allow', onPress: requestPermission };
  return (
    <Notice icon={faBellSlash} action={action}>
      Allow notifications to hear when a job is due. Due items still show in the garage.
    </Notice>
  );
};

export default NotificationNotice;
