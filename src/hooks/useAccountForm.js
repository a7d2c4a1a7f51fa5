import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import useAsyncAction from './useAsyncAction';
import { INVALID_EMAIL_MESSAGE } from '../domain/credentials';
import { getErrorMessage } from '../utils/errors';

const FIELD_ERRORS_BY_CODE = {
  email_taken: { name: 'email' },
  // Only the server knows every rule of an address; the form checks the other fields in full.
  invalid_value: { name: 'email', message: INVALID_EMAIL_MESSAGE },
  invalid_reset_code: { name: 'code' },
  incorrect_password: { name: 'password' },
};

/**
 * A form that `onSubmit(values)` sends to the server. A refusal of one field shows beside that
 * field, and any other failure is `errorMessage`.
 */
const useAccountForm = ({ onSubmit, ...formOptions }) => {
  const form = useForm(formOptions);

  const { runAction, isRunning, errorMessage } = useAsyncAction(async (values) => {
    Keyboard.dismiss();
    try {
      await onSubmit(values);
    } catch (error) {
      const fieldError = FIELD_ERRORS_BY_CODE[error.code];
      if (!fieldError || !(fieldError.name in values)) throw error;
      const message = fieldError.message ?? getErrorMessage(error.code);
      form.setError(fieldError.name, { message }, { shouldFocus: true });
    }
  });

  return { form, submitForm: form.handleSubmit(runAction), isSubmitting: isRunning, errorMessage };
};

export default useAccountForm;
