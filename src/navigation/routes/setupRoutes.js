import CompareSetupsScreen from '../../screens/setups/CompareSetupsScreen';
import SetupLabScreen from '../../screens/setups/SetupLabScreen';
import SetupScreen from '../../screens/setups/SetupScreen';

export const SETUP_ROUTES = [
  { name: 'SetupLab', component: SetupLabScreen },
  { name: 'Setup', component: SetupScreen },
  { name: 'CompareSetups', component: CompareSetupsScreen },
];
