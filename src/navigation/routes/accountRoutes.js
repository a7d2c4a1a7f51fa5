import CreateAccountScreen from '../../screens/auth/CreateAccountScreen';
import SignInScreen from '../../screens/auth/SignInScreen';

export const AUTH_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
];

export const SETTINGS_ROUTES = [];
