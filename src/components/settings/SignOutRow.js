import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { signOut } from '../../store/auth/authThunks';
import { selectFailedChanges, selectPendingChanges } from '../../store/sync/syncSlice';
import { formatCount } from '../../utils/text';
import ConfirmDialog from '../modals/ConfirmDialog';
import ListRow from '../ui/ListRow';

const selectUnsentCount = (state) =>
  selectPendingChanges(state).length + selectFailedChanges(state).length;

const buildDialogProps = (unsentCount) =>
  unsentCount === 0
    ? {
        title: 'Sign out?',
        message: 'Your records are removed from this phone, and come back when you sign in.',
        confirmLabel: 'Sign out',
        isDestructive: false,
      }
    : {
        title: `Lose ${formatCount(unsentCount, 'unsent change')}?`,
        message:
          "What hasn't synced is only on this phone, and signing out removes it for good. To keep it, stay signed in until it has synced.",
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
      };

const SignOutDialog = ({ onClose }) => {
  const dispatch = useDispatch();
  const unsentCount = useSelector(selectUnsentCount);

  return (
    <ConfirmDialog
      {...buildDialogProps(unsentCount)}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
};

const SignOutRow = () => {
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow icon={faRightFromBracket} title="Sign out" onPress={() => setIsConfirming(true)} />
      {isConfirming && <SignOutDialog onClose={() => setIsConfirming(false)} />}
    </>
  );
};

export default SignOutRow;
