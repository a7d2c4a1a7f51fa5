import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { leaveClub, removeMember, showClubSection } from '../../store/club/clubThunks';
import { getErrorMessage } from '../../utils/errors';
import ConfirmDialog from '../modals/ConfirmDialog';

const LeaveClubDialog = ({ club, roster, onClose }) => {
  const dispatch = useDispatch();
  const member = { clubId: club.id, userId: roster.userId };
  // A sync must not turn the open dialog's Leave button into Delete.
  const [{ members, isLastAdmin }] = useState(roster);

  if (members.length === 1) {
    return (
      <ConfirmDialog
        title={`Delete ${club.name}?`}
        message="Its calendar, finances, documents, tasks and chat go with it. This can't be undone."
        confirmLabel="Delete club"
        onConfirm={() => dispatch(removeMember(member))}
        onClose={onClose}
      />
    );
  }
  if (isLastAdmin) {
    return (
      <ConfirmDialog
        title="You're the only admin"
        message={getErrorMessage('last_admin')}
        confirmLabel="Show members"
        isDestructive={false}
        onConfirm={() => dispatch(showClubSection('members'))}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      title={`Leave ${club.name}?`}
      message="The club is removed from your devices. What you wrote stays, shown as “Former member”. You'll need an invite code to come back."
      confirmLabel="Leave club"
      onConfirm={() => dispatch(leaveClub(member))}
      onClose={onClose}
    />
  );
};

export default LeaveClubDialog;
