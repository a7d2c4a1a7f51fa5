import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState } from 'react';

import ParsedField from '../forms/ParsedField';
import IconButton from '../ui/IconButton';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_BYTES = 72;

const validateNewPassword = (password) => {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return `Use at least ${MIN_PASSWORD_LENGTH} characters.`;
  }
  const byteCount = new TextEncoder().encode(password).length;
  return byteCount <= MAX_PASSWORD_BYTES || 'That password is too long.';
};

const PasswordField = ({ name = 'password', label = 'Password', isNew = false }) => {
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <ParsedField
      name={name}
      label={label}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      requiredMessage="Enter a password."
      parseText={(value) => ({ value })}
      validate={isNew ? validateNewPassword : undefined}
      trailing={
        <IconButton
          icon={isRevealed ? faEyeSlash : faEye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          color="secondaryText"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
};

export default PasswordField;
