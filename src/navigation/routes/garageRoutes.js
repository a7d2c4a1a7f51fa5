import CarScreen from '../../screens/garage/CarScreen';
import HistorySearchScreen from '../../screens/garage/HistorySearchScreen';
import RemindersScreen from '../../screens/garage/RemindersScreen';

export const GARAGE_ROUTES = [
  // With `getId`, a notification for another car opens a new screen instead of reusing this one.
  { name: 'Car', component: CarScreen, getId: ({ params }) => params.carId },
  { name: 'HistorySearch', component: HistorySearchScreen },
  { name: 'Reminders', component: RemindersScreen },
];
