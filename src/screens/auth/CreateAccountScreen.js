import { useDispatch } from 'react-redux';

import AuthForm from '../../components/auth/AuthForm';
import AuthLayout from '../../components/auth/AuthLayout';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import TextField from '../../components/forms/TextField';
import Button from '../../components/ui/Button';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { createAccount } from '../../store/auth/authThunks';

const CreateAccountScreen = ({ navigation }) => {
  const dispatch = useDispatch();

  return (
    <AuthLayout
      title="Join Rostrum"
      subtitle="One account keeps all your devices in sync."
      footer={
        <Button
          label="I have an account"
          variant="outlineOnBrand"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <AuthForm submitLabel="Create account" onSubmit={(values) => dispatch(createAccount(values))}>
        <TextField
          name="displayName"
          label="Your name"
          autoComplete="name"
          limits={RECORD_FIELDS.users.displayName}
          requiredMessage="Enter your name."
        />
        <EmailField />
        <PasswordField isNew />
      </AuthForm>
    </AuthLayout>
  );
};

export default CreateAccountScreen;
