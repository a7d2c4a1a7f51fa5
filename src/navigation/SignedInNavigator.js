import HomeTabs from './HomeTabs';
import { SETTINGS_ROUTES } from './routes/accountRoutes';
import { ANALYSIS_ROUTES } from './routes/analysisRoutes';
import { CLUB_ROUTES } from './routes/clubRoutes';
import { GARAGE_ROUTES } from './routes/garageRoutes';
import { GEAR_ROUTES } from './routes/gearRoutes';
import { RACING_ROUTES } from './routes/racingRoutes';
import { SETUP_ROUTES } from './routes/setupRoutes';
import ScreenStack from './ScreenStack';
import useChatNotifications from './useChatNotifications';
import useReminderNotifications from './useReminderNotifications';
import TimerEffects from '../components/timer/TimerEffects';

const ROUTES = [
  { name: 'Home', component: HomeTabs },
  ...GARAGE_ROUTES,
  ...SETUP_ROUTES,
  ...RACING_ROUTES,
  ...ANALYSIS_ROUTES,
  ...GEAR_ROUTES,
  ...CLUB_ROUTES,
  ...SETTINGS_ROUTES,
];

// A component of its own, so that its store subscriptions do not render the stack again.
const NotificationEffects = () => {
  useReminderNotifications();
  useChatNotifications();
  return null;
};

const SignedInNavigator = () => (
  <>
    <ScreenStack routes={ROUTES} />
    <NotificationEffects />
    <TimerEffects />
  </>
);

export default SignedInNavigator;
