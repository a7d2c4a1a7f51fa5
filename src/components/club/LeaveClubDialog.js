import { useDispatch } from 'react-redux';

import { removeMember, showClubSection } from '../../store/club/clubThunks';
import { getErrorMessage } from '../../utils/errors';
import ConfirmDialog from '../modals/ConfirmDialog';

const LeaveClubDialog = ({ club, roster, onClose }) => {
  const dispatch = useDispatch();
  const leaveClub = () => dispatch(removeMember({ clubId: club.id, userId: roster.userId }));

  if (roster.members.length === 1) {
    return (
      <ConfirmDialog
        title={`Delete ${club.name}?`}
        message="Its calendar, finances, documents, tasks and chat go with it. This can't be undone."
        confirmLabel="Delete club"
        onConfirm={leaveClub}
        onClose={onClose}
      />
    );
  }
  if (roster.isLastAdmin) {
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
      onConfirm={leaveClub}
      onClose={onClose}
    />
  );
};

export default LeaveClubDialog;
