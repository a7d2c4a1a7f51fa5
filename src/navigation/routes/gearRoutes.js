import GearItemScreen from '../../screens/gear/GearItemScreen';
import ScannerScreen from '../../screens/gear/ScannerScreen';

export const GEAR_ROUTES = [
  { name: 'GearItem', component: GearItemScreen },
  { name: 'Scanner', component: ScannerScreen },
];
