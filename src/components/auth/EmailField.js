import ParsedField from '../forms/ParsedField';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

const parseEmail = (text) =>
  EMAIL_PATTERN.test(text.trim())
    ? { value: text.trim() }
    : { errorMessage: 'Enter an address like name@example.com.' };

const EmailField = () => (
  <ParsedField
    name="email"
    label="E-mail"
    inputMode="email"
    autoComplete="email"
    textContentType="username"
    autoCapitalize="none"
    autoCorrect={false}
    requiredMessage="Enter your e-mail address."
    parseText={parseEmail}
  />
);

export default EmailField;
