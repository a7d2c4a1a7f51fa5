import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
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
import GroupedList from '../../layout/GroupedList';
import AddButton from '../../ui/AddButton';
import ChipGroup from '../../ui/ChipGroup';
import EmptyView from '../../ui/EmptyView';
import Notice from '../../ui/Notice';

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
  const hasAddButton = roster.isAdmin && hasEvents;
  const periodSection = buildPeriodSection(events, period);
  const openForm = () => setIsAdding(true);

  const header = hasEvents && (
    <>
      <ChipGroup label="Calendar view" options={VIEWS} value={view} onChange={setView} />
      {view === 'month' && <MonthGrid events={events} period={period} onChange={setPeriod} />}
    </>
  );
  const emptyView = hasEvents ? (
    <Notice
      tone="info"
      icon={faCalendarDays}
    >{`Nothing planned for ${periodSection.title}.`}</Notice>
  ) : (
    <EmptyView
      icon={faCalendarDays}
      title="Nothing on the calendar"
      message="Admins add race days, practice nights and work days, and everyone says if they're going."
      action={roster.isAdmin && { label: 'Add your first event', icon: faPlus, onPress: openForm }}
    />
  );

  return (
    <>
      <GroupedList
        header={header}
        sections={view === 'month' ? [periodSection] : buildTimelineSections(events, currentTimeMs)}
        renderRow={(event) => <ClubEventRow event={event} roster={roster} />}
        emptyView={emptyView}
        hasAddButton={hasAddButton}
      />
      {hasAddButton && <AddButton label="Add an event" onPress={openForm} />}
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
