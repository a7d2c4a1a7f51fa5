import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faFire } from '@fortawesome/free-solid-svg-icons/faFire';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faSuitcase } from '@fortawesome/free-solid-svg-icons/faSuitcase';

export const STARTER_CHECKLISTS = [
  {
    name: 'Packing',
    icon: faSuitcase,
    texts: [
      'Car and spare body',
      'Transmitter',
      'Transponder',
      'Charger, leads and power supply',
      'Tires and tire glue',
      'Tools and setup gauges',
      'Spares box',
      'Shock and diff oils',
      'Pit table, chair and mat',
      'Marshal vest and gloves',
    ],
  },
  {
    name: 'Between heats',
    icon: faScrewdriverWrench,
    texts: [
      'Marshal the next heat',
      'Clean the car',
      'Check tires and glue seams',
      'Tighten wheel nuts',
      'Check arms, hinge pins and driveshafts',
      'Check shocks for leaks',
      'Set ride height and camber',
      'Check steering trim',
    ],
  },
  {
    name: 'Nitro',
    icon: faFire,
    texts: [
      'Charge receiver pack',
      'Charge glow igniter and starter box',
      'Fit a fresh air filter',
      'Check the glow plug',
      'Check clutch shoes and bearings',
      'Check fuel lines and tank seal',
      'Test the failsafe',
      'Fill the fuel bottle',
    ],
  },
  {
    name: 'Electric',
    icon: faBolt,
    texts: [
      'Charge packs in a LiPo bag',
      'Check pack voltage for tech',
      'Secure the battery',
      'Check connectors and solder joints',
      'Check gear mesh and pinion screw',
      'Check motor and ESC fans',
      'Storage-charge packs after racing',
    ],
  },
];
