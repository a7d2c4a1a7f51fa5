import { sort } from 'd3-array';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfDay } from 'date-fns/endOfDay';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import { formatShortDate, formatTime, toDateString } from '../../utils/dates';

const sortEvents = (events) =>
  sort(
    events,
    (event) => event.startsAt,
    (event) => event.id,
  );

/** An event that ends at midnight does not overlap the day that starts then. */
const listOverlappingEvents = (events, { start, end }) => {
  const [startInstant, endInstant] = [start.toISOString(), end.toISOString()];
  return sortEvents(
    events.filter(
      ({ startsAt, endsAt }) =>
        startsAt <= endInstant && (endsAt > startInstant || startsAt === startInstant),
    ),
  );
};

const getMonthInterval = (date) => ({
  start: startOfMonth(parseISO(date)),
  end: endOfMonth(parseISO(date)),
});

export const listEventsOnDate = (events, date) =>
  listOverlappingEvents(events, { start: parseISO(date), end: endOfDay(parseISO(date)) });

/** `monthDate` is any date of the month. */
export const listEventsInMonth = (events, monthDate) =>
  listOverlappingEvents(events, getMonthInterval(monthDate));

/** Returns `{[date]: eventCount}` for every day of the month of `monthDate`. */
export const countEventsByDate = (events, monthDate) =>
  Object.fromEntries(
    eachDayOfInterval(getMonthInterval(monthDate))
      .map(toDateString)
      .map((date) => [date, listEventsOnDate(events, date).length]),
  );

const hasEventEnded = (event, currentTimeMs) => Date.parse(event.endsAt) < currentTimeMs;

/** Both lists start with the event that is nearest to `currentTimeMs`. */
export const splitEventsByTime = (events, currentTimeMs) => ({
  upcoming: sortEvents(events.filter((event) => !hasEventEnded(event, currentTimeMs))),
  past: sortEvents(events.filter((event) => hasEventEnded(event, currentTimeMs))).reverse(),
});

export const formatEventTimes = ({ startsAt, endsAt }) => {
  if (startsAt === endsAt) return formatTime(startsAt);
  const isSameDay = toDateString(startsAt) === toDateString(endsAt);
  const endDay = isSameDay ? '' : `${formatShortDate(endsAt)}, `;
  return `${formatTime(startsAt)} – ${endDay}${formatTime(endsAt)}`;
};

/** Splits the current members by their latest answer among one event's `rsvps`. */
export const summarizeAttendance = (rsvps, { members, userId }) => {
  const rsvpsByUserId = new Map(
    sort(rsvps, (rsvp) => rsvp.updatedAt).map((rsvp) => [rsvp.userId, rsvp]),
  );
  const listMembers = (answer) =>
    members.filter((member) => rsvpsByUserId.get(member.userId)?.answer === answer);

  return {
    ownRsvp: rsvpsByUserId.get(userId),
    going: listMembers('yes'),
    notGoing: listMembers('no'),
    unanswered: listMembers(undefined),
  };
};
