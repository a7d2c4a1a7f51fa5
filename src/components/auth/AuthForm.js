import { useForm } from 'react-hook-form';

import useAsyncAction from '../../hooks/useAsyncAction';
import Card from '../cards/Card';
import Form from '../forms/Form';
import Button from '../ui/Button';
import Notice from '../ui/Notice';

/** `children` are fields. After a failure the error shows with Retry, and the input is kept. */
const AuthForm = ({ submitLabel, initialErrorMessage, onSubmit, children }) => {
  const form = useForm();
  const { runAction, isRunning, errorMessage } = useAsyncAction(onSubmit);
  const submitForm = form.handleSubmit(runAction);
  const visibleMessage = form.formState.isSubmitted ? errorMessage : initialErrorMessage;

  return (
    <Form form={form}>
      <Card>{children}</Card>
      {visibleMessage && (
        <Notice tone="danger" action={{ label: 'Retry', onPress: submitForm }}>
          {visibleMessage}
        </Notice>
      )}
      <Button label={submitLabel} variant="highlight" isLoading={isRunning} onPress={submitForm} />
    </Form>
  );
};

export default AuthForm;
