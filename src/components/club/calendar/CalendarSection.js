import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useState } from 'react';

import ClubEventFormSheet from './ClubEventFormSheet';
import ClubEventRow from './ClubEventRow';
import MonthGrid from './MonthGrid';
import {
  listEventsInMonth,
  listEventsOnDate,
  splitEventsByTime,
} from '../../../domain/club/calendar';
import useCurrentTime from '../../../hooks/useCurrentTime';
import useDeviceValue from '../../../hooks/useDeviceValue';
import { useRecordsByField } from '../../../hooks/useRecords';
import { formatLongDate, formatMonth, getToday, toDateString } from '../../../utils/dates';
import ChipGroup from '../../ui/ChipGroup';
import Notice from '../../ui/Notice';
import ClubRecordList from '../ClubRecordList';

const EMPTY_STATE = {
  icon: faCalendarDays,
  title: 'Nothing on the calendar',
  message:
    "Admins add race days, practice nights and work days, and everyone says if they're going.",
  addLabel: 'Add your first event',
};

const VIEWS = [
  { value: 'month', label: 'Month' },
  { value: 'list', label: 'List' },
];

const buildTimelineSections = (events, currentTimeMs) => {
  const { upcoming, past } = splitEventsByTime(events, currentTimeMs);
  return [
    { key: 'upcoming', title: 'Upcoming', data: upcoming },
    { key: 'past', title: 'Past', data: past },
  ];
};

const buildPeriodSection = (events, { date, isSingleDay }) =>
  isSingleDay
    ? { key: 'day', title: formatLongDate(date), data: listEventsOnDate(events, date) }
    : { key: 'month', title: formatMonth(date), data: listEventsInMonth(events, date) };

const CalendarSection = ({ club, roster }) => {
  const events = useRecordsByField('clubEvents', 'clubId', club.id);
  const currentTimeMs = useCurrentTime();
  const [view, setView] = useDeviceValue('clubCalendarView', 'month');
  // The month of `date`, or with `isSingleDay` that day alone.
  const [period, setPeriod] = useState(() => ({ date: getToday(), isSingleDay: false }));
  const [isAdding, setIsAdding] = useState(false);
  const hasEvents = events.length > 0;
  const periodSection = buildPeriodSection(events, period);

  const header = hasEvents && (
    <>
      <ChipGroup label="Calendar view" options={VIEWS} value={view} onChange={setView} />
      {view === 'month' && <MonthGrid events={events} period={period} onChange={setPeriod} />}
    </>
  );

  return (
    <>
      <ClubRecordList
        header={header}
        sections={view === 'month' ? [periodSection] : buildTimelineSections(events, currentTimeMs)}
        renderRow={(event) => <ClubEventRow event={event} roster={roster} />}
        hasRecords={hasEvents}
        emptyState={EMPTY_STATE}
        noMatchView={
          <Notice tone="info" icon={faCalendarDays}>
            {`Nothing planned for ${periodSection.title}.`}
          </Notice>
        }
        addLabel="Add an event"
        onAdd={roster.isAdmin && (() => setIsAdding(true))}
      />
      {isAdding && (
        <ClubEventFormSheet
          clubId={club.id}
          date={period.date}
          onSaved={({ startsAt }) => setPeriod({ ...period, date: toDateString(startsAt) })}
          onClose={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

export default CalendarSection;
