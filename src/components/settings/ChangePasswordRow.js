import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { useShowToast } from '../../contexts/ToastContext';
import { MIN_PASSWORD_LENGTH } from '../../domain/credentials';
import { changePassword } from '../../store/auth/passwordThunks';
import PasswordField from '../auth/PasswordField';
import FormSheet from '../modals/FormSheet';
import ListRow from '../ui/ListRow';
import Notice from '../ui/Notice';

const ChangePasswordRow = () => {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);

  const handleSave = async (values) => {
    await dispatch(changePassword(values));
    showToast({ message: 'Password changed' });
  };

  return (
    <>
      <ListRow icon={faKey} title="Change password" hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <FormSheet title="Change password" onSave={handleSave} onClose={() => setIsOpen(false)}>
          <PasswordField label="Current password" />
          <PasswordField
            name="newPassword"
            label="New password"
            hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
            isNew
          />
          <Notice tone="info">Your other devices will be signed out.</Notice>
        </FormSheet>
      )}
    </>
  );
};

export default ChangePasswordRow;
