import CreateAccountScreen from '../../screens/auth/CreateAccountScreen';
import ForgotPasswordScreen from '../../screens/auth/ForgotPasswordScreen';
import ResetPasswordScreen from '../../screens/auth/ResetPasswordScreen';
import SignInScreen from '../../screens/auth/SignInScreen';
import DeleteAccountScreen from '../../screens/settings/DeleteAccountScreen';
import PrivacyScreen from '../../screens/settings/PrivacyScreen';
import SyncStatusScreen from '../../screens/settings/SyncStatusScreen';

export const AUTH_ROUTES = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'CreateAccount', component: CreateAccountScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'Privacy', component: PrivacyScreen },
];

export const SETTINGS_ROUTES = [
  { name: 'SyncStatus', component: SyncStatusScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
