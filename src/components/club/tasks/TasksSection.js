import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { useState } from 'react';

import TaskFormSheet from './TaskFormSheet';
import TaskRow from './TaskRow';
import TaskSheet from './TaskSheet';
import { TASK_STATUSES } from '../../../constants/club';
import { groupTasks } from '../../../domain/club/tasks';
import useCurrentTime from '../../../hooks/useCurrentTime';
import { useRecordsByField } from '../../../hooks/useRecords';
import { toDateString } from '../../../utils/dates';
import ChipGroup from '../../ui/ChipGroup';
import EmptyView from '../../ui/EmptyView';
import ClubRecordList from '../ClubRecordList';

const EMPTY_STATE = {
  icon: faListCheck,
  title: 'No tasks yet',
  message: 'Admins hand out the jobs that keep the club running, and members tick theirs off.',
  addLabel: 'Add your first task',
};

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'mine', label: 'Mine' },
];
const TASK_GROUPS = [{ value: 'overdue', label: 'Overdue' }, ...TASK_STATUSES];

const buildTaskSections = (tasks, today) => {
  const tasksByGroup = groupTasks(tasks, today);
  return TASK_GROUPS.map(({ value, label }) => ({
    key: value,
    title: `${label} · ${tasksByGroup[value].length}`,
    data: tasksByGroup[value],
  }));
};

const TasksSection = ({ club, roster }) => {
  const tasks = useRecordsByField('clubTasks', 'clubId', club.id);
  const today = toDateString(useCurrentTime());
  const [filter, setFilter] = useState('all');
  const [openTask, setOpenTask] = useState(null);
  const [isAdding, setIsAdding] = useState(false);
  const hasTasks = tasks.length > 0;
  const filteredTasks = tasks.filter(
    (task) => filter === 'all' || task.assigneeId === roster.userId,
  );
  const clearFilter = () => setFilter('all');

  return (
    <>
      <ClubRecordList
        header={
          hasTasks && (
            <ChipGroup label="Assignee" options={FILTERS} value={filter} onChange={setFilter} />
          )
        }
        sections={buildTaskSections(filteredTasks, today)}
        renderRow={(task) => (
          <TaskRow task={task} roster={roster} today={today} onPress={() => setOpenTask(task)} />
        )}
        hasRecords={hasTasks}
        emptyState={EMPTY_STATE}
        noMatchView={
          <EmptyView
            icon={faListCheck}
            title="Nothing for you"
            message="No task is assigned to you right now."
            action={{ label: 'Show all tasks', variant: 'outline', onPress: clearFilter }}
          />
        }
        addLabel="Add a task"
        onAdd={roster.isAdmin && (() => setIsAdding(true))}
      />
      {isAdding && (
        <TaskFormSheet
          clubId={club.id}
          roster={roster}
          onSaved={clearFilter}
          onClose={() => setIsAdding(false)}
        />
      )}
      {openTask && (
        <TaskSheet
          initialTask={openTask}
          roster={roster}
          today={today}
          onClose={() => setOpenTask(null)}
        />
      )}
    </>
  );
};

export default TasksSection;
