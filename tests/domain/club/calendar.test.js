import {
  countEventsByDate,
  splitEventsByTime,
  summarizeAttendance,
} from '../../../src/domain/club/calendar';

const buildEvent = (localStart, localEnd = localStart) => ({
  id: localStart,
  startsAt: new Date(localStart).toISOString(),
  endsAt: new Date(localEnd).toISOString(),
});

test.each([
  ['2026-05-09T09:00', '2026-05-09T17:00', ['2026-05-09']],
  ['2026-05-09T09:00', '2026-05-10T17:00', ['2026-05-09', '2026-05-10']],
  ['2026-05-09T19:00', '2026-05-10T00:00', ['2026-05-09']],
  ['2026-05-09T00:00', '2026-05-09T00:00', ['2026-05-09']],
  ['2026-04-29T09:00', '2026-05-01T17:00', ['2026-05-01']],
  ['2026-05-31T23:59', '2999-01-01T00:00', ['2026-05-31']],
])('in May, an event from %s to %s marks %j', (localStart, localEnd, expectedDates) => {
  const counts = countEventsByDate([buildEvent(localStart, localEnd)], '2026-05-20');

  expect(Object.keys(counts).filter((date) => counts[date] > 0)).toEqual(expectedDates);
});

test('an event is upcoming until it ends', () => {
  const event = buildEvent('2026-05-09T09:00', '2026-05-09T17:00');

  expect(splitEventsByTime([event], Date.parse('2026-05-09T16:59')).upcoming).toEqual([event]);
});

test('lists past events latest first', () => {
  const [april, may] = [buildEvent('2026-04-09T09:00'), buildEvent('2026-05-09T09:00')];

  expect(splitEventsByTime([april, may], Date.parse('2026-06-01')).past).toEqual([may, april]);
});

describe('attendance', () => {
  const sam = { userId: 'sam' };
  const roster = { userId: 'sam', members: [sam] };

  test("uses the later of two answers from one member's devices", () => {
    const rsvps = [
      { userId: 'sam', answer: 'no', updatedAt: '2026-05-02T00:00:00.000Z' },
      { userId: 'sam', answer: 'yes', updatedAt: '2026-05-01T00:00:00.000Z' },
    ];

    expect(summarizeAttendance(rsvps, roster)).toMatchObject({ going: [], notGoing: [sam] });
  });

  test('ignores the answer of a former member', () => {
    const rsvps = [{ userId: 'robin', answer: 'yes' }];

    expect(summarizeAttendance(rsvps, roster)).toMatchObject({ going: [], unanswered: [sam] });
  });
});
