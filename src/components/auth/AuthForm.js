import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import { OnBrandThemeProvider } from '../../contexts/ThemeContext';
import useAccountForm from '../../hooks/useAccountForm';
import Form from '../forms/Form';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/**
 * `renderFields` receives the props that make the keyboard's Go key submit, for the last field.
 * After a failure the error shows with Retry, and the input is kept. `children` follow the button.
 */
const AuthForm = ({
  submitLabel,
  defaultValues,
  initialErrorMessage,
  renderFields,
  onSubmit,
  children,
}) => {
  const { form, submitForm, isSubmitting, errorMessage } = useAccountForm({
    defaultValues,
    onSubmit,
  });
  const visibleMessage = form.formState.isSubmitted ? errorMessage : initialErrorMessage;

  return (
    <Form form={form}>
      <OnBrandThemeProvider>
        {renderFields({ enterKeyHint: 'go', onSubmitEditing: submitForm })}
      </OnBrandThemeProvider>
      {visibleMessage && (
        <Notice tone="danger" action={{ label: 'Retry', onPress: submitForm }}>
          {visibleMessage}
        </Notice>
      )}
      <Button
        label={submitLabel}
        variant="highlight"
        isLoading={isSubmitting}
        style={styles.submitButton}
        onPress={submitForm}
      />
      {children}
    </Form>
  );
};

const styles = StyleSheet.create({
  submitButton: { marginTop: SPACING.xs },
});

export default AuthForm;
