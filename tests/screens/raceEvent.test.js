import { fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import { buildSessionRecords } from '../../dev/sessionFactory';
import { fillField, openTab, pressButton, renderSignedInApp } from '../support/renderApp';

const car = buildRecord('cars');
const event = buildRecord('raceEvents', { carId: car.id, venue: 'Valley Raceway' });

const openRacing = async (records) => {
  const app = await renderSignedInApp({ cars: [car], raceEvents: [event], ...records });
  await openTab('Racing');
  return app;
};

beforeEach(() => jest.setSystemTime(new Date(2026, 4, 8, 12)));

test('shows the days to go of an upcoming event', async () => {
  jest.setSystemTime(new Date(2026, 4, 5, 12));

  await openRacing();

  expect(screen.getByText('In 3 days')).toBeOnTheScreen();
});

test("shows the best result and position of the event's car, not of a second class", async () => {
  const truggy = buildRecord('cars', { name: 'Truggy' });
  const final = { eventId: event.id, sessionType: 'final' };
  const sessionRecords = buildSessionRecords([
    { ...final, carId: car.id, finishPosition: 5, lapTimesMs: [30_000, 31_000] },
    { ...final, carId: truggy.id, finishPosition: 1, lapTimesMs: [20_000, 20_000, 21_000] },
  ]);

  await openRacing({ cars: [car, truggy], ...sessionRecords });

  expect(screen.getByText('2/1:01.000 · Final P5')).toBeOnTheScreen();
});

test('suggests the venue of an earlier event', async () => {
  await openRacing();
  await pressButton('Add an event');

  await pressButton('Valley Raceway');

  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Valley Raceway');
});

test('refuses an event that ends before it starts', async () => {
  const { services } = await openRacing();
  services.datePicker.openDialog.mockImplementation(({ onChange }) =>
    onChange(new Date(2026, 4, 7)),
  );
  await pressButton('Add an event');
  await fillField('Name', 'Club round');
  await pressButton(/^Last day:/);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("The event can't end before it starts.");
});

test("shows the due maintenance of the event's car", async () => {
  const dueAt = '2026-05-01T09:00:00.000Z';
  await openRacing({ reminders: [buildRecord('reminders', { carId: car.id, dueAt })] });

  await pressButton(/Spring Cup/);

  expect(screen.getByText(/Change diff oil/)).toBeOnTheScreen();
});

test("shows a session's finishing position", async () => {
  const final = buildRecord('timingSessions', {
    eventId: event.id,
    label: 'Final',
    finishPosition: 2,
  });
  await openRacing({ timingSessions: [final] });

  await pressButton(/Spring Cup/);

  expect(screen.getByRole('button', { name: /^Final/ })).toHaveTextContent(/P2/);
});

test('offers to open the timer instead of starting a second run', async () => {
  await openRacing();
  await pressButton(/Spring Cup/);
  await pressButton('Start timing');
  fireEvent(screen.getByRole('button', { name: 'Start' }), 'accessibilityAction');

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Open timer' })).toBeOnTheScreen();
});

test('finishes an active event by hand', async () => {
  await openRacing();
  await pressButton(/Spring Cup/);
  await pressButton('More');

  await pressButton('Finish event');

  expect(screen.getByText('Finished')).toBeOnTheScreen();
});

test('says what else goes before deleting an event', async () => {
  await openRacing({ timingSessions: [buildRecord('timingSessions', { eventId: event.id })] });
  await pressButton(/Spring Cup/);
  await pressButton('More');

  await pressButton('Delete event');

  expect(
    screen.getByText('Its checklist and 1 session, with every lap, will be deleted too.'),
  ).toBeOnTheScreen();
});
