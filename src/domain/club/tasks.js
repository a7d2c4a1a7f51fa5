import { group, sort } from 'd3-array';

import { getMemberName } from './members';

// Sorts after every real date.
const NO_DUE_DATE = '9999-99-99';

export const isTaskOverdue = ({ status, dueDate }, today) =>
  status !== 'done' && dueDate !== null && dueDate < today;

export const canChangeTaskStatus = (task, roster) =>
  roster.isAdmin || task.assigneeId === roster.userId;

/** Returns `{label, fields}` for the next step that `userId` can take on `task`, or null. */
export const getNextTaskAction = ({ assigneeId, status }, userId) => {
  if (status === 'done') return null;
  if (assigneeId === null) return { label: 'Take', fields: { assigneeId: userId } };
  if (assigneeId !== userId) return null;
  return status === 'todo'
    ? { label: 'Start', fields: { status: 'doing' } }
    : { label: 'Finish', fields: { status: 'done' } };
};

const sortByDueDate = (tasks = []) =>
  sort(
    tasks,
    (task) => task.dueDate ?? NO_DUE_DATE,
    (task) => task.createdAt,
  );

/** Splits `tasks` into four lists. Open tasks are sorted by due date, done ones latest first. */
export const groupTasks = (tasks, today) => {
  const groups = group(tasks, (task) => (isTaskOverdue(task, today) ? 'overdue' : task.status));
  return {
    overdue: sortByDueDate(groups.get('overdue')),
    todo: sortByDueDate(groups.get('todo')),
    doing: sortByDueDate(groups.get('doing')),
    done: sort(groups.get('done') ?? [], (task) => task.updatedAt).reverse(),
  };
};

export const getAssigneeName = ({ assigneeId }, roster) =>
  assigneeId === null ? 'Unassigned' : getMemberName(roster, assigneeId);
