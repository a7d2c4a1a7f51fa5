import { sort } from 'd3-array';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import useCurrentTime from './useCurrentTime';
import {
  getReminderProgress,
  getReminderState,
  getReminderUrgency,
} from '../domain/reminders/reminderState';
import { selectReminderItems } from '../store/reminders/reminderSelectors';

const addStatus = (item, nowMs) => {
  const { reminder, runMinutes } = item;
  const context = { nowMs, runMinutes };
  return {
    ...item,
    state: getReminderState(reminder, context),
    urgency: reminder.resolution ? 0 : getReminderUrgency(reminder, context),
    progress: reminder.resolution ? null : getReminderProgress(reminder, context),
  };
};

/**
 * Returns the items of `selectReminderItems`, nearest to due first, each with its current `state`
 * and its `progress`, which is null once it is done or dismissed.
 */
const useReminderItems = () => {
  const items = useSelector(selectReminderItems, shallowEqual);
  const nowMs = useCurrentTime();

  return useMemo(
    () =>
      sort(
        items.map((item) => addStatus(item, nowMs)),
        ({ urgency }) => -urgency,
        ({ reminder }) => reminder.createdAt,
      ),
    [items, nowMs],
  );
};

export default useReminderItems;
