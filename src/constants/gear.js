import { faBatteryFull } from '@fortawesome/free-solid-svg-icons/faBatteryFull';
import { faBox } from '@fortawesome/free-solid-svg-icons/faBox';
import { faCircleDot } from '@fortawesome/free-solid-svg-icons/faCircleDot';
import { faDroplet } from '@fortawesome/free-solid-svg-icons/faDroplet';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faGears } from '@fortawesome/free-solid-svg-icons/faGears';
import { faMicrochip } from '@fortawesome/free-solid-svg-icons/faMicrochip';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';

export const OTHER_GEAR_CATEGORY = { value: 'other', label: 'Other', icon: faBox };

export const GEAR_CATEGORIES = [
  { value: 'batteries', label: 'Batteries', icon: faBatteryFull },
  { value: 'electronics', label: 'Electronics', icon: faMicrochip },
  { value: 'engines', label: 'Engines', icon: faFire },
  { value: 'tires', label: 'Tires', icon: faCircleDot },
  { value: 'parts', label: 'Spares', icon: faGears },
  { value: 'fluids', label: 'Fuel and oil', icon: faDroplet },
  { value: 'tools', label: 'Tools', icon: faScrewdriverWrench },
  OTHER_GEAR_CATEGORY,
];
