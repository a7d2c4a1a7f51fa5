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

/** Suggested log titles per category: those for a power type, and those for `any` car. */
export const COMMON_LOG_TITLES = {
  tuning: {
    nitro: ['Needle settings', 'Idle gap', 'Clutch springs'],
    electric: ['Motor timing', 'ESC profile', 'Drag brake'],
    gas: ['Carburetor tune', 'Idle speed'],
    any: ['Ride height', 'Camber and toe', 'Shock springs', 'Anti-roll bars'],
  },
  engine: {
    nitro: ['Glow plug', 'Air filter', 'After-run oil', 'Engine bearings', 'Con rod', 'Fuel line'],
    electric: ['Motor bearings', 'Motor clean', 'Sensor cable', 'Solder joints', 'Cooling fan'],
    gas: ['Spark plug', 'Air filter', 'Piston ring', 'Fuel filter', 'Pull starter'],
    any: [],
  },
  service: {
    nitro: ['Brake pads', 'Fuel tank seal'],
    electric: ['Battery connectors'],
    gas: ['Brake pads', 'Kill switch check'],
    any: ['Shock rebuild', 'Clean and inspect', 'Wheel bearings', 'Hinge pins', 'Steering servo'],
  },
  transmission: {
    nitro: ['Clutch bearings', 'Clutch shoes'],
    electric: ['Pinion and spur', 'Slipper pads'],
    gas: ['Clutch shoes', 'Clutch bearings'],
    any: ['Diff oil', 'Diff rebuild', 'Driveshaft pins', 'Gear mesh'],
  },
  tires: {
    any: ['New tires', 'Reglue tires', 'New inserts', 'Rotate tires', 'Tire additive'],
  },
};
