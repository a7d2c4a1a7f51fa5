import { useDispatch, useSelector } from 'react-redux';

import AuthForm from '../../components/auth/AuthForm';
import AuthLayout from '../../components/auth/AuthLayout';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import Button from '../../components/ui/Button';
import { selectAuth } from '../../store/auth/authSlice';
import { signIn } from '../../store/auth/authThunks';
import { getErrorMessage } from '../../utils/errors';

const SignInScreen = ({ navigation }) => {
  const dispatch = useDispatch();
  const { errorCode } = useSelector(selectAuth);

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
      <AuthForm
        submitLabel="Sign in"
        initialErrorMessage={errorCode && getErrorMessage(errorCode)}
        onSubmit={(values) => dispatch(signIn(values))}
      >
        <EmailField />
        <PasswordField />
      </AuthForm>
    </AuthLayout>
  );
};

export default SignInScreen;
