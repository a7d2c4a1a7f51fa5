import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { CLUB_ROLES } from '../../../constants/club';
import useAsyncAction from '../../../hooks/useAsyncAction';
import { changeMemberRole, removeMember } from '../../../store/club/clubThunks';
import RowGroup from '../../cards/RowGroup';
import ConfirmDialog from '../../modals/ConfirmDialog';
import Sheet from '../../modals/Sheet';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import Notice from '../../ui/Notice';

/** Lets an admin change a member's role or remove the member. */
const MemberSheet = ({ member, roster, onClose }) => {
  const dispatch = useDispatch();
  const [isRemoving, setIsRemoving] = useState(false);
  const [unconfirmedRole, setUnconfirmedRole] = useState(null);
  const isSelf = member.userId === roster.userId;
  const saveRole = (role) => dispatch(changeMemberRole(member, role));
  const { runAction, isRunning, errorMessage } = useAsyncAction(saveRole);

  const handleRolePress = async (role) => {
    if (role === member.role) return;
    if (isSelf && !roster.isLastAdmin) setUnconfirmedRole(role);
    else if (await runAction(role)) onClose();
  };

  return (
    <Sheet title={member.displayName} subtitle="Role in the club" onClose={onClose}>
      {errorMessage && <Notice tone="danger">{errorMessage}</Notice>}
      <RowGroup>
        {CLUB_ROLES.map(({ value, label, icon, hint }) => (
          <ListRow
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={value === member.role}
            icon={icon}
            title={label}
            subtitle={hint}
            trailing={value === member.role && <Icon icon={faCheck} color="primary" />}
            disabled={isRunning}
            onPress={() => handleRolePress(value)}
          />
        ))}
      </RowGroup>
      {!isSelf && (
        <RowGroup>
          <ListRow
            icon={faUserMinus}
            title="Remove from club"
            isDestructive
            onPress={() => setIsRemoving(true)}
          />
        </RowGroup>
      )}
      {isRemoving && (
        <ConfirmDialog
          title={`Remove ${member.displayName}?`}
          message="They lose access to the club, and the invite code is replaced. What they wrote stays, shown as “Former member”."
          confirmLabel="Remove"
          onConfirm={() => dispatch(removeMember(member))}
          onClose={() => setIsRemoving(false)}
        />
      )}
      {unconfirmedRole && (
        <ConfirmDialog
          title="Step down as admin?"
          message="Only another admin can make you an admin again."
          confirmLabel="Step down"
          onConfirm={() => saveRole(unconfirmedRole)}
          onClose={() => setUnconfirmedRole(null)}
        />
      )}
    </Sheet>
  );
};

export default MemberSheet;
