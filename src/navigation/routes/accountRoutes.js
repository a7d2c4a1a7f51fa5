import CreateAccountScreen from '../../screens/auth/CreateAccountScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import SyncStatusScreen from '../../screens/settings/SyncStatusScreen';

export const AUTH_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
];

export const SETTINGS_ROUTES = [{ name: 'SyncStatus', component: SyncStatusScreen }];
