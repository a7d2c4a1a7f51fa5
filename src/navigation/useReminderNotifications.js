import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import useNotificationTaps from './useNotificationTaps';
import { useServices } from '../contexts/ServicesContext';
import useCurrentTime from '../hooks/useCurrentTime';
import { useIsTableLoaded } from '../hooks/useRecords';
import { selectUser } from '../store/auth/authSlice';
import { reconcileNotifications } from '../store/reminders/reconcileNotifications';
import { selectReminderItems } from '../store/reminders/reminderSelectors';

const useReconciliation = () => {
  const dispatch = useDispatch();
  const items = useSelector(selectReminderItems, shallowEqual);
  const isEnabled = useSelector((state) => selectUser(state).reminderNotifications);
  const isLoaded = useIsTableLoaded('reminders');
  // Changes on a timer and in the foreground, which covers a permission granted in system settings.
  const nowMs = useCurrentTime();
  const lastRunRef = useRef(Promise.resolve());

  useEffect(() => {
    if (!isLoaded) return;
    lastRunRef.current = lastRunRef.current
      .then(() => dispatch(reconcileNotifications()))
      // The next run retries, and due items show in the garage regardless.
      .catch((error) => console.warn(`notification reconciliation failed: ${error.message}`));
  }, [dispatch, items, isEnabled, isLoaded, nowMs]);
};

const useTapNavigation = () => {
  const navigation = useNavigation();
  const { notifications } = useServices();

  useNotificationTaps(notifications.subscribeToTaps, ({ carId, gearId }) => {
    if (carId) navigation.navigate('Car', { carId });
    else if (gearId) navigation.navigate('GearItem', { gearId });
    else navigation.navigate('Reminders');
  });
};

/** Reconciles the device's notifications with the reminders, and navigates on a tap. */
const useReminderNotifications = () => {
  useReconciliation();
  useTapNavigation();
};

export default useReminderNotifications;
