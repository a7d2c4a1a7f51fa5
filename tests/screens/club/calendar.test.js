import { act, screen } from '@testing-library/react-native';

import { openClubSection, renderClubApp } from '../../support/clubApp';
import { pressButton, pressControl } from '../../support/renderApp';

const buildEvent = (title, localTime) => {
  const instant = new Date(localTime).toISOString();
  return { title, startsAt: instant, endsAt: instant };
};

const openCalendar = async (options) => {
  jest.setSystemTime(new Date('2026-05-04T12:00'));
  const clubEvents = [
    buildEvent('Spring Cup', '2026-05-09T09:00'),
    buildEvent('Work day', '2026-05-16T09:00'),
    buildEvent('Summer Cup', '2026-06-13T09:00'),
  ];
  const app = await renderClubApp({ records: { clubEvents }, ...options });
  await openClubSection('Calendar');
  return app;
};

const listEventTitles = () =>
  screen.queryAllByText(/Cup$|^Work day$/).map(({ props }) => props.children);

test('lists the events of the current month', async () => {
  await openCalendar();

  expect(listEventTitles()).toEqual(['Spring Cup', 'Work day']);
});

test('shows the year of an event from another year', async () => {
  await openCalendar({ records: { clubEvents: [buildEvent('Winter Cup', '2025-12-06T09:00')] } });

  await pressControl('radio', 'List');

  expect(screen.getByText(/^2025 · 9:00/)).toBeOnTheScreen();
});

test('lists only the events of a selected day', async () => {
  await openCalendar();

  await pressButton('May 9, 2026, 1 event');

  expect(listEventTitles()).toEqual(['Spring Cup']);
});

test('lists the whole month after a second tap on the selected day', async () => {
  await openCalendar();
  await pressButton('May 9, 2026, 1 event');

  await pressButton('May 9, 2026, 1 event');

  expect(listEventTitles()).toEqual(['Spring Cup', 'Work day']);
});

test('lists the events of the next month', async () => {
  await openCalendar();

  await pressButton('Next month');

  expect(listEventTitles()).toEqual(['Summer Cup']);
});

test("starts the week on the device's first weekday", async () => {
  await openCalendar({
    prepareServices: ({ system }) => jest.spyOn(system, 'getFirstWeekday').mockReturnValue(1),
  });

  const [firstWeekday] = screen.getAllByText(/^(Sun|Mon)$/, { includeHiddenElements: true });
  expect(firstWeekday).toHaveTextContent('Mon');
});

test('changes an answer after the clock of an offline phone was set back', async () => {
  const { services } = await openCalendar();
  await pressButton(/Spring Cup/);
  await act(async () => services.connectivity.setOnline(false));
  await pressControl('radio', 'Going');
  jest.setSystemTime(new Date('2026-05-03T12:00'));

  await pressControl('radio', 'Not going');

  expect(screen.getByRole('radio', { name: 'Not going' })).toBeChecked();
});
