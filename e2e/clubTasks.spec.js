import { chooseOption, fillField, getButton, pickDate, pressButton } from './support/actions';
import { test } from './support/clubFixtures';
import { expect } from './support/fixtures';

test('an admin assigns a task with a due date', async ({ account, member, openClub }) => {
  const page = await openClub(account, 'Tasks');

  await pressButton(page, 'Add your first task');
  await fillField(page, 'Task', 'Order trophies');
  await pressButton(page, /^Assigned to/);
  await chooseOption(page, 'Robin Lee');
  await pickDate(page, 'Due date', '2026-05-01');
  await pressButton(page, 'Save');

  await expect
    .poll(() => member.pullRecords('clubTasks'))
    .toMatchObject([
      {
        title: 'Order trophies',
        assigneeId: member.user.id,
        dueDate: '2026-05-01',
        status: 'todo',
      },
    ]);
});

test('a member moves their own task to done', async ({ account, member, club, openClub }) => {
  await club.insertRecord('clubTasks', { assigneeId: member.user.id });
  const page = await openClub(member, 'Tasks');

  await pressButton(page, 'Start: Water the track');
  await pressButton(page, 'Finish: Water the track');

  await expect.poll(() => account.pullRecords('clubTasks')).toMatchObject([{ status: 'done' }]);
});

test('a member takes an unassigned task', async ({ account, member, club, openClub }) => {
  await club.insertRecord('clubTasks');
  const page = await openClub(member, 'Tasks');

  await pressButton(page, 'Take: Water the track');

  await expect
    .poll(() => account.pullRecords('clubTasks'))
    .toMatchObject([{ assigneeId: member.user.id }]);
});

test("a member cannot change another member's task", async ({
  account,
  member,
  club,
  openClub,
}) => {
  await club.insertRecord('clubTasks', { assigneeId: account.user.id });
  const page = await openClub(member, 'Tasks');

  await pressButton(page, /Water the track/);

  await expect(page.getByRole('dialog').getByRole('button')).toHaveAccessibleName('Close');
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(0);
});

test("Mine shows only the member's tasks", async ({ member, club, openClub }) => {
  await club.insertRecord('clubTasks', { assigneeId: member.user.id });
  await club.insertRecord('clubTasks', { title: 'Order trophies' });
  const page = await openClub(member, 'Tasks');

  await chooseOption(page, 'Mine');

  await expect(getButton(page, /^Water the track/)).toBeVisible();
  await expect(getButton(page, /^Order trophies/)).toBeHidden();
});

test('lists a task past its due date as overdue', async ({ member, club, openClub }) => {
  await club.insertRecord('clubTasks', { dueDate: '2020-05-01' });

  const page = await openClub(member, 'Tasks');

  await expect(page.getByRole('heading', { name: 'Overdue · 1' })).toBeVisible();
});

test('an admin deletes a task', async ({ account, member, club, openClub }) => {
  await club.insertRecord('clubTasks');
  const page = await openClub(account, 'Tasks');

  await pressButton(page, /^Water the track/);
  await pressButton(page, 'Delete task');
  await pressButton(page, 'Delete');

  await expect.poll(() => member.pullRecords('clubTasks')).toEqual([]);
});
