import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faGaugeHigh } from '@fortawesome/free-solid-svg-icons/faGaugeHigh';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';

export const POWER_TYPES = [
  { value: 'nitro', label: 'Nitro' },
  { value: 'electric', label: 'Electric' },
  { value: 'gas', label: 'Gas' },
];

export const LOG_CATEGORIES = [
  { value: 'tuning', label: 'Tuning', icon: faGaugeHigh },
  { value: 'engine', label: 'Engine', icon: faFire },
  { value: 'service', label: 'Servicing', icon: faWrench },
  { value: 'transmission', label: 'Transmission', icon: faGears },
  { value: 'tires', label: 'Tires', icon: faCircleDot },
];
