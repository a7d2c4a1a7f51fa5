import { useDispatch } from 'react-redux';

import AuthField from '../../components/auth/AuthField';
import AuthForm from '../../components/auth/AuthForm';
import AuthLayout from '../../components/auth/AuthLayout';
import PasswordField from '../../components/auth/PasswordField';
import Button from '../../components/ui/Button';
import { parseResetCode } from '../../domain/credentials';
import { resetPassword } from '../../store/auth/passwordThunks';

const ResetPasswordScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const { email } = route.params;

  return (
    <AuthLayout
      title="Enter code"
      subtitle={`If ${email} has an account, an 8-digit code is on its way there.`}
      footer={
        <Button
          label="I didn't get a code"
          variant="outlineOnBrand"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <AuthForm
        submitLabel="Set password"
        renderFields={(lastFieldProps) => (
          <>
            <AuthField
              name="code"
              label="Code"
              inputMode="numeric"
              autoComplete="one-time-code"
              requiredMessage="Enter the code from the e-mail."
              parseText={parseResetCode}
            />
            <PasswordField label="New password" isNew isOnBrand {...lastFieldProps} />
          </>
        )}
        onSubmit={(values) => dispatch(resetPassword({ email, ...values }))}
      />
    </AuthLayout>
  );
};

export default ResetPasswordScreen;
