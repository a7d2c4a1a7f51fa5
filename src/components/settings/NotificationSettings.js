import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';

import { useServices } from '../../contexts/ServicesContext';
import useNotificationPermission from '../../hooks/useNotificationPermission';
import RowGroup from '../cards/RowGroup';
import Notice from '../ui/Notice';
import SwitchRow from '../ui/SwitchRow';

const TOGGLES = [
  { field: 'reminderNotifications', icon: faBell, label: 'Reminders', hint: 'When a job is due' },
  { field: 'chatNotifications', icon: faComments, label: 'Club chat', hint: 'New messages' },
];

/** `onChange` receives the changed fields of `user`. */
const NotificationSettings = ({ user, onChange }) => {
  const { system } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  const needsPermission = TOGGLES.some(({ field }) => user[field]);

  const handleToggle = (field, isEnabled) => {
    onChange({ [field]: isEnabled });
    if (isEnabled && status === 'undetermined') requestPermission();
  };

  return (
    <>
      <RowGroup>
        {TOGGLES.map(({ field, ...rowProps }) => (
          <SwitchRow
            key={field}
            {...rowProps}
            value={user[field]}
            onChange={(isEnabled) => handleToggle(field, isEnabled)}
          />
        ))}
      </RowGroup>
      {needsPermission && status === 'undetermined' && (
        <Notice tone="info" action={{ label: 'Allow', onPress: requestPermission }}>
          Notifications need your permission on this phone.
        </Notice>
      )}
      {needsPermission && status === 'denied' && (
        <Notice
          icon={faBellSlash}
          action={{ label: 'Open', 'aria-label': 'Open settings', onPress: system.openSettings }}
        >
          Notifications are blocked in system settings. Due jobs and chat still show in the app.
        </Notice>
      )}
    </>
  );
};

export default NotificationSettings;
