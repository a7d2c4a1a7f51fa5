import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faBurger } from '@fortawesome/free-solid-svg-icons/faBurger';
import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faCoins } from '@fortawesome/free-solid-svg-icons/faCoins';
import { faFileImage } from '@fortawesome/free-solid-svg-icons/faFileImage';
import { faFilePdf } from '@fortawesome/free-solid-svg-icons/faFilePdf';
import { faHammer } from '@fortawesome/free-solid-svg-icons/faHammer';
import { faHandshake } from '@fortawesome/free-solid-svg-icons/faHandshake';
import { faIdCard } from '@fortawesome/free-solid-svg-icons/faIdCard';
import { faPersonDigging } from '@fortawesome/free-solid-svg-icons/faPersonDigging';
import { faShieldHalved } from '@fortawesome/free-solid-svg-icons/faShieldHalved';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { faThumbtack } from '@fortawesome/free-solid-svg-icons/faThumbtack';
import { faTicket } from '@fortawesome/free-solid-svg-icons/faTicket';
import { faTrophy } from '@fortawesome/free-solid-svg-icons/faTrophy';
import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';
import { faUserShield } from '@fortawesome/free-solid-svg-icons/faUserShield';

export const CLUB_ROLES = [
  { value: 'admin', label: 'Admin', icon: faUserShield, hint: 'Manages everything in the club' },
  { value: 'treasurer', label: 'Treasurer', icon: faCoins, hint: 'Also keeps the finances' },
  { value: 'member', label: 'Member', icon: faUser, hint: 'Sees everything but the finances' },
];

export const LEDGER_KINDS = [
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Expense' },
];

export const LEDGER_CATEGORIES = [
  { value: 'raceFees', label: 'Race fees', icon: faTicket },
  { value: 'membership', label: 'Membership', icon: faIdCard },
  { value: 'sponsors', label: 'Sponsors', icon: faHandshake },
  { value: 'track', label: 'Track', icon: faHammer },
  { value: 'equipment', label: 'Equipment', icon: faStopwatch },
  { value: 'prizes', label: 'Prizes', icon: faTrophy },
  { value: 'rent', label: 'Rent and power', icon: faBolt },
  { value: 'insurance', label: 'Insurance', icon: faShieldHalved },
  { value: 'food', label: 'Food and drink', icon: faBurger },
  { value: 'other', label: 'Other', icon: faCoins },
];

export const TASK_STATUSES = [
  { value: 'todo', label: 'To do', icon: faThumbtack },
  { value: 'doing', label: 'Doing', icon: faPersonDigging },
  { value: 'done', label: 'Done', icon: faCheck },
];

export const DOCUMENT_TYPES = {
  'application/pdf': { label: 'PDF', extension: 'pdf', icon: faFilePdf, isImage: false },
  'image/jpeg': { label: 'JPEG', extension: 'jpg', icon: faFileImage, isImage: true },
  'image/png': { label: 'PNG', extension: 'png', icon: faFileImage, isImage: true },
};
