import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { useState } from 'react';

import AuthField from './AuthField';
import { validateNewPassword } from '../../domain/credentials';
import ParsedField from '../forms/ParsedField';
import IconButton from '../ui/IconButton';

const PasswordField = ({
  name = 'password',
  label = 'Password',
  isNew = false,
  isOnBrand = false,
  ...fieldProps
}) => {
  const [isRevealed, setIsRevealed] = useState(false);
  const Field = isOnBrand ? AuthField : ParsedField;

  return (
    <Field
      name={name}
      label={label}
      secureTextEntry={!isRevealed}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      requiredMessage={isNew ? 'Choose a password.' : 'Enter your password.'}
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
      {...fieldProps}
    />
  );
};

export default PasswordField;
