import { faBellSlash } from '@fortawesome/free-solid-svg-icons/faBellSlash';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';

import ReminderFormSheet from './ReminderFormSheet';
import { buildReminderLogValues } from '../../domain/garage/logValues';
import { isRepeatingReminder } from '../../domain/reminders/reminderEdits';
import { useRecord, useRecordsByField } from '../../hooks/useRecords';
import LogFormSheet from '../garage/LogFormSheet';
import DeleteRecordDialog from '../modals/DeleteRecordDialog';
import MenuSheet from '../modals/MenuSheet';

const buildCompletionItems = (item, { openSheet, markDone }) => [
  item.reminder.carId && {
    icon: faWrench,
    title: 'Log the job',
    subtitle: "Marks it done and adds it to the car's history",
    onPress: () => openSheet('log', item),
  },
  { icon: faCheck, title: 'Mark done', onPress: () => markDone(item.reminder) },
];

const buildMenuItems = (item, actions) => [
  ...(item.reminder.resolution ? [] : buildCompletionItems(item, actions)),
  item.state === 'fired' && {
    icon: faBellSlash,
    title: 'Dismiss',
    subtitle: isRepeatingReminder(item.reminder) && 'Also stops it repeating',
    onPress: () => actions.markDismissed(item.reminder),
  },
  { icon: faPen, title: 'Edit reminder', onPress: () => actions.openSheet('edit', item) },
  {
    icon: faTrashCan,
    title: 'Delete reminder',
    isDestructive: true,
    onPress: () => actions.openSheet('delete', item),
  },
];

const ReminderLogSheet = ({ reminder, onClose }) => {
  const car = useRecord('cars', reminder.carId);
  const logs = useRecordsByField('maintenanceLogs', 'carId', reminder.carId);
  if (!car) return null;

  return (
    <LogFormSheet
      car={car}
      newLogValues={buildReminderLogValues(reminder, logs)}
      jobReminder={reminder}
      onClose={onClose}
    />
  );
};

/** Renders the open sheet of `actions`, the result of `useReminderActions`. */
const ReminderSheets = ({ actions }) => {
  const { sheet, closeSheet } = actions;
  if (!sheet) return null;

  const { type, item } = sheet;
  const { reminder } = item;
  if (type === 'log') return <ReminderLogSheet reminder={reminder} onClose={closeSheet} />;
  if (type === 'edit') return <ReminderFormSheet reminder={reminder} onClose={closeSheet} />;
  if (type === 'delete') {
    return (
      <DeleteRecordDialog
        table="reminders"
        record={reminder}
        noun="reminder"
        message={`“${reminder.title}” is removed from all your devices.`}
        onClose={closeSheet}
      />
    );
  }
  const buildItems = type === 'completion' ? buildCompletionItems : buildMenuItems;
  return (
    <MenuSheet title={reminder.title} items={buildItems(item, actions)} onClose={closeSheet} />
  );
};

export default ReminderSheets;
