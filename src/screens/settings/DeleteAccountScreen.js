import { useDispatch, useSelector } from 'react-redux';

import PasswordField from '../../components/auth/PasswordField';
import Card from '../../components/cards/Card';
import RowGroup from '../../components/cards/RowGroup';
import Form from '../../components/forms/Form';
import DeletionSummary from '../../components/settings/DeletionSummary';
import ExportRow from '../../components/settings/ExportRow';
import NextAdminFields from '../../components/settings/NextAdminFields';
import SettingsPage from '../../components/settings/SettingsPage';
import Button from '../../components/ui/Button';
import Notice from '../../components/ui/Notice';
import SectionHeading from '../../components/ui/SectionHeading';
import { findAffectedClubs } from '../../domain/accountDeletion';
import useAccountForm from '../../hooks/useAccountForm';
import { useRecords } from '../../hooks/useRecords';
import { deleteAccount } from '../../store/auth/accountThunks';
import { selectAuth } from '../../store/auth/authSlice';

const DeleteAccountScreen = () => {
  const dispatch = useDispatch();
  const { userId } = useSelector(selectAuth);
  const clubs = useRecords('clubs');
  const memberships = useRecords('memberships');
  const { deletedClubs, clubsWithoutAdmin } = findAffectedClubs({ userId, clubs, memberships });
  const { form, submitForm, isSubmitting, errorMessage } = useAccountForm({
    // Drops the choice for a club that gained another admin while this screen was open.
    shouldUnregister: true,
    onSubmit: (values) => dispatch(deleteAccount(values)),
  });

  return (
    <SettingsPage title="Delete account">
      <Form form={form}>
        <DeletionSummary deletedClubs={deletedClubs} />
        <SectionHeading title="Before you go" />
        <RowGroup>
          <ExportRow />
        </RowGroup>
        {clubsWithoutAdmin.length > 0 && <NextAdminFields clubs={clubsWithoutAdmin} />}
        <SectionHeading title="This can't be undone" />
        <Card>
          <PasswordField hint="Forgot it? Sign out, then reset it." enterKeyHint="done" />
          {errorMessage && (
            <Notice tone="danger" action={{ label: 'Retry', onPress: submitForm }}>
              {errorMessage}
            </Notice>
          )}
          <Button
            label="Delete everything"
            variant="danger"
            isLoading={isSubmitting}
            onPress={submitForm}
          />
        </Card>
      </Form>
    </SettingsPage>
  );
};

export default DeleteAccountScreen;
