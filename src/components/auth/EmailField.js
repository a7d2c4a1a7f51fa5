import AuthField from './AuthField';
import { parseEmail } from '../../domain/credentials';

const EmailField = (fieldProps) => (
  <AuthField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    requiredMessage="Enter your e-mail address."
    parseText={parseEmail}
    {...fieldProps}
  />
);

export default EmailField;
