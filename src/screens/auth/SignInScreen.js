import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { useNavigation } from '@react-navigation/native';
import { useFormContext } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import AuthForm from '../../components/auth/AuthForm';
import AuthLayout from '../../components/auth/AuthLayout';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import { selectAuth } from '../../store/auth/authSlice';
import { signIn } from '../../store/auth/authThunks';
import { getErrorMessage } from '../../utils/errors';

// Reasons for a sign-out that signing in again does not resolve, so they have no Retry.
const NOTICE_PROPS_BY_CODE = {
  account_deleted: { tone: 'info', icon: faCircleCheck },
  erase_failed: { tone: 'danger' },
};

const ForgotPasswordButton = () => {
  const navigation = useNavigation();
  const { getValues } = useFormContext();

  return (
    <Button
      label="Forgot your password?"
      variant="plainOnBrand"
      onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
    />
  );
};

const SignInScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { errorCode, email } = useSelector(selectAuth);
  const signOutMessage = errorCode && getErrorMessage(errorCode);
  const noticeProps = NOTICE_PROPS_BY_CODE[errorCode];

  return (
    <AuthLayout
      title="Rostrum"
      subtitle="Your cars, your laps, your club."
      footer={
        <Button
          label="Create an account"
          variant="outlineOnBrand"
          onPress={() => navigation.navigate('CreateAccount')}
        />
      }
    >
      {noticeProps && <Notice {...noticeProps}>{signOutMessage}</Notice>}
      <AuthForm
        submitLabel="Sign in"
        defaultValues={{ email }}
        initialErrorMessage={noticeProps ? null : signOutMessage}
        renderFields={(lastFieldProps) => (
          <>
            <EmailField />
            <PasswordField isOnBrand {...lastFieldProps} />
          </>
        )}
        onSubmit={(values) => dispatch(signIn(values))}
      >
        <ForgotPasswordButton />
      </AuthForm>
    </AuthLayout>
  );
};

export default SignInScreen;
