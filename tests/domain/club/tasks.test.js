import { canChangeTaskStatus, groupTasks, isTaskOverdue } from '../../../src/domain/club/tasks';

const TODAY = '2026-05-08';

test.each([
  ['todo', '2026-05-07', true],
  ['doing', '2026-05-07', true],
  ['done', '2026-05-07', false],
  ['todo', '2026-05-08', false],
  ['todo', null, false],
])('on May 8, a %s task due %s is overdue: %s', (status, dueDate, isExpectedOverdue) => {
  expect(isTaskOverdue({ status, dueDate }, TODAY)).toBe(isExpectedOverdue);
});

test('sorts open tasks by due date, with undated ones last', () => {
  const tasks = [null, '2026-06-01', '2026-05-09'].map((dueDate) => ({ status: 'todo', dueDate }));

  const { todo } = groupTasks(tasks, TODAY);

  expect(todo.map(({ dueDate }) => dueDate)).toEqual(['2026-05-09', '2026-06-01', null]);
});

test.each([
  [{ isAdmin: true, userId: 'sam' }, true],
  [{ isAdmin: false, userId: 'robin' }, true],
  [{ isAdmin: false, userId: 'sam' }, false],
])("%j may change the status of Robin's task: %s", (roster, isExpectedAllowed) => {
  expect(canChangeTaskStatus({ assigneeId: 'robin' }, roster)).toBe(isExpectedAllowed);
});
