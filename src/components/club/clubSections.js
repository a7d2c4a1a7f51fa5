import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faComments } from '@fortawesome/free-solid-svg-icons/faComments';
import { faFileLines } from '@fortawesome/free-solid-svg-icons/faFileLines';
import { faListCheck } from '@fortawesome/free-solid-svg-icons/faListCheck';
import { faUsers } from '@fortawesome/free-solid-svg-icons/faUsers';

import CalendarSection from './calendar/CalendarSection';
import ChatSection from './chat/ChatSection';
import DocumentsSection from './documents/DocumentsSection';
import FinancesSection from './finances/FinancesSection';
import MembersSection from './members/MembersSection';
import TasksSection from './tasks/TasksSection';

// `Content` takes `{club, roster}` and is shown once `table` is loaded.
const CLUB_SECTIONS = [
  {
    value: 'members',
    label: 'Members',
    icon: faUsers,
    table: 'memberships',
    Content: MembersSection,
  },
  {
    value: 'calendar',
    label: 'Calendar',
    icon: faCalendarDays,
    table: 'clubEvents',
    Content: CalendarSection,
  },
  {
    value: 'finances',
    label: 'Finances',
    icon: faCoins,
    table: 'ledgerEntries',
    Content: FinancesSection,
  },
  {
    value: 'documents',
    label: 'Docs',
    icon: faFileLines,
    table: 'clubDocuments',
    Content: DocumentsSection,
  },
  { value: 'tasks', label: 'Tasks', icon: faListCheck, table: 'clubTasks', Content: TasksSection },
  { value: 'chat', label: 'Chat', icon: faComments, table: 'messages', Content: ChatSection },
];

export const listClubSections = (roster) =>
  CLUB_SECTIONS.filter(({ value }) => value !== 'finances' || roster.canReadLedger);
