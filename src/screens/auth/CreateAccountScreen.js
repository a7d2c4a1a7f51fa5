import { useDispatch } from 'react-redux';

import AuthField from '../../components/auth/AuthField';
import AuthForm from '../../components/auth/AuthForm';
import AuthLayout from '../../components/auth/AuthLayout';
import EmailField from '../../components/auth/EmailField';
import PasswordField from '../../components/auth/PasswordField';
import Button from '../../components/ui/Button';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { parseTextInput } from '../../domain/fieldInput';
import { createAccount } from '../../store/auth/authThunks';

const CreateAccountScreen = ({ navigation }) => {
  const dispatch = useDispatch();

  return (
    <AuthLayout
      title="Join Rostrum"
      subtitle="One account for all your devices."
      footer={
        <Button
          label="I have an account"
          variant="outlineOnBrand"
          onPress={() => navigation.goBack()}
        />
      }
    >
      <AuthForm
        submitLabel="Create account"
        renderFields={(lastFieldProps) => (
          <>
            <AuthField
              name="displayName"
              label="Your name"
              autoComplete="name"
              autoCapitalize="words"
              requiredMessage="Enter your name."
              parseText={(text) => parseTextInput(text, RECORD_FIELDS.users.displayName)}
            />
            <EmailField />
            <PasswordField
              isNew
              isOnBrand
              placeholder={`Password (${MIN_PASSWORD_LENGTH}+ characters)`}
              {...lastFieldProps}
            />
          </>
        )}
        onSubmit={(values) => dispatch(createAccount(values))}
      >
        <Button
          label="What Rostrum stores"
          variant="plainOnBrand"
          onPress={() => navigation.navigate('Privacy')}
        />
      </AuthForm>
    </AuthLayout>
  );
};

export default CreateAccountScreen;
