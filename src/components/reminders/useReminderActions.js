import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { formatRepeatInterval } from '../../domain/reminders/reminderState';
import { updateRecord } from '../../store/records/recordThunks';
import { completeReminder, restoreReminder } from '../../store/reminders/reminderThunks';

/**
 * Returns the `actions` of ReminderRow and ReminderSheets. The list holds the open sheet, because
 * a row unmounts when its reminder changes state.
 */
const useReminderActions = () => {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const showToast = useShowToast();
  const [sheet, setSheet] = useState(null);
  const openSheet = (type, item) => setSheet({ type, item });

  const showUndoToast = (message, reminder) =>
    showToast({
      message,
      action: { label: 'Undo', onPress: () => dispatch(restoreReminder(reminder)) },
    });

  const markDone = (reminder) => {
    const repeatInterval = formatRepeatInterval(reminder);
    dispatch(completeReminder(reminder));
    haptics.playSuccess();
    showUndoToast(
      repeatInterval ? `Done. Due again in ${repeatInterval}.` : 'Marked done.',
      reminder,
    );
  };

  return {
    sheet,
    openSheet,
    closeSheet: () => setSheet(null),
    markDone,
    // Only a car has a log to offer.
    startCompletion: (item) =>
      item.reminder.carId ? openSheet('completion', item) : markDone(item.reminder),
    markDismissed: (reminder) => {
      dispatch(updateRecord('reminders', reminder, { resolution: 'dismissed' }));
      showUndoToast('Reminder dismissed.', reminder);
    },
  };
};

export default useReminderActions;
