import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRightFromBracket } from '@fortawesome/free-solid-svg-icons/faRightFromBracket';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';

import ClubNameField from './ClubNameField';
import LeaveClubDialog from './LeaveClubDialog';
import MenuButton from '../modals/MenuButton';
import RecordFormSheet from '../modals/RecordFormSheet';

const ClubMenu = ({ club, roster, onCreateClub, onJoinClub }) => {
  const [isRenaming, setIsRenaming] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const isOnlyMember = roster.members.length === 1;

  const items = [
    roster.isAdmin && { icon: faPen, title: 'Rename club', onPress: () => setIsRenaming(true) },
    { icon: faKey, title: 'Join another club', onPress: onJoinClub },
    { icon: faPlus, title: 'Create another club', onPress: onCreateClub },
    {
      icon: isOnlyMember ? faTrashCan : faRightFromBracket,
      title: isOnlyMember ? 'Delete club' : 'Leave club',
      isDestructive: true,
      onPress: () => setIsLeaving(true),
    },
  ];

  return (
    <>
      <MenuButton title={club.name} items={items} />
      {isRenaming && (
        <RecordFormSheet
          title="Rename club"
          table="clubs"
          record={club}
          onClose={() => setIsRenaming(false)}
        >
          <ClubNameField />
        </RecordFormSheet>
      )}
      {isLeaving && (
        <LeaveClubDialog club={club} roster={roster} onClose={() => setIsLeaving(false)} />
      )}
    </>
  );
};

export default ClubMenu;
