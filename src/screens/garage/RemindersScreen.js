import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { sort } from 'd3-array';
import { useState } from 'react';

import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import NotificationNotice from '../../components/reminders/NotificationNotice';
import ReminderFormSheet from '../../components/reminders/ReminderFormSheet';
import ReminderRow from '../../components/reminders/ReminderRow';
import ReminderSheets from '../../components/reminders/ReminderSheets';
import useReminderActions from '../../components/reminders/useReminderActions';
import AddButton from '../../components/ui/AddButton';
import EmptyView from '../../components/ui/EmptyView';
import LoadingView from '../../components/ui/LoadingView';
import { useIsTableLoaded } from '../../hooks/useRecords';
import useReminderItems from '../../hooks/useReminderItems';

const groupByState = (items) => {
  const resolvedItems = items.filter(({ reminder }) => reminder.resolution);
  return [
    { key: 'fired', title: 'Due', data: items.filter(({ state }) => state === 'fired') },
    { key: 'pending', title: 'Coming up', data: items.filter(({ state }) => state === 'pending') },
    {
      key: 'resolved',
      title: 'Done and dismissed',
      data: sort(resolvedItems, ({ reminder }) => reminder.updatedAt).reverse(),
    },
  ];
};

const RemindersScreen = () => {
  const items = useReminderItems();
  const isLoaded = useIsTableLoaded('reminders');
  const actions = useReminderActions();
  const [isAdding, setIsAdding] = useState(false);
  const hasItems = items.length > 0;
  const openForm = () => setIsAdding(true);

  const emptyView = (
    <EmptyView
      icon={faBell}
      title="No reminders yet"
      message="Get a nudge on a date, or after a car has run for a set time."
      action={{ label: 'Add your first reminder', icon: faPlus, onPress: openForm }}
    />
  );

  return (
    <Screen header={<Header title="Reminders" />}>
      <GroupedList
        sections={groupByState(items)}
        // The first reminder opens the system prompt, whose answer the notice reads on mounting.
        header={hasItems && !isAdding && <NotificationNotice />}
        renderRow={(item) => <ReminderRow item={item} actions={actions} hasSubjectName />}
        emptyView={isLoaded ? emptyView : <LoadingView />}
        hasAddButton={hasItems}
      />
      {hasItems && <AddButton label="Add a reminder" onPress={openForm} />}
      {isAdding && <ReminderFormSheet onClose={() => setIsAdding(false)} />}
      <ReminderSheets actions={actions} />
    </Screen>
  );
};

export default RemindersScreen;
