import { useDispatch } from 'react-redux';

import AuthForm from '../../components/auth/AuthForm';
import AuthLayout from '../../components/auth/AuthLayout';
import EmailField from '../../components/auth/EmailField';
import Button from '../../components/ui/Button';
import { requestResetCode } from '../../store/auth/passwordThunks';

const ForgotPasswordScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();

  const handleSubmit = async ({ email }) => {
    await dispatch(requestResetCode(email));
    navigation.navigate('ResetPassword', { email });
  };

  return (
    <AuthLayout
      title="Locked out?"
      subtitle="We'll e-mail you a code to set a new password."
      footer={
        <Button
          label="Back to sign-in"
          variant="outlineOnBrand"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <AuthForm
        submitLabel="Send code"
        defaultValues={{ email: route.params.email }}
        renderFields={(lastFieldProps) => <EmailField {...lastFieldProps} />}
        onSubmit={handleSubmit}
      />
    </AuthLayout>
  );
};

export default ForgotPasswordScreen;
