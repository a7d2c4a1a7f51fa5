import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../contexts/ServicesContext';

/**
 * Returns `{status, requestPermission}`. `status` is granted, denied or undetermined, and null
 * until it is known. It is read again in the foreground, after a system prompt or system settings.
 */
const useNotificationPermission = () => {
  const { notifications } = useServices();
  const [status, setStatus] = useState(null);

  useEffect(() => {
    const updateStatus = async () => setStatus(await notifications.getPermissionStatus());
    updateStatus();
    const subscription = AppState.addEventListener('change', updateStatus);
    return () => subscription.remove();
  }, [notifications]);

  const requestPermission = async () => {
    const newStatus = await notifications.requestPermission();
    setStatus(newStatus);
    return newStatus;
  };

  return { status, requestPermission };
};

export default useNotificationPermission;
