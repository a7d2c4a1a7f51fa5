import { useState } from 'react';

import InviteCodeCard from './InviteCodeCard';
import MemberRow from './MemberRow';
import MemberSheet from './MemberSheet';
import { CLUB_ROLES } from '../../../constants/club';
import { formatShortDate } from '../../../utils/dates';
import { formatCount, getOptionLabel } from '../../../utils/text';
import GroupedList from '../../layout/GroupedList';
import Badge from '../../ui/Badge';

const TONES_BY_ROLE = { admin: 'highlight', treasurer: 'warning', member: 'neutral' };

const MembersSection = ({ club, roster }) => {
  const [openUserId, setOpenUserId] = useState(null);
  const { members, membersByUserId, isAdmin } = roster;
  const openMember = isAdmin && membersByUserId.get(openUserId);

  // The member left or the user lost the admin role. Neither may reopen the sheet when reversed.
  if (openUserId && !openMember) setOpenUserId(null);

  return (
    <>
      <GroupedList
        header={isAdmin && <InviteCodeCard club={club} memberCount={members.length} />}
        sections={[{ key: 'members', title: formatCount(members.length, 'member'), data: members }]}
        renderRow={(member) => (
          <MemberRow
            member={member}
            roster={roster}
            subtitle={`Joined ${formatShortDate(member.joinedAt)}`}
            trailing={
              <Badge
                label={getOptionLabel(CLUB_ROLES, member.role)}
                tone={TONES_BY_ROLE[member.role]}
              />
            }
            onPress={isAdmin ? () => setOpenUserId(member.userId) : undefined}
          />
        )}
      />
      {openMember && (
        <MemberSheet member={openMember} roster={roster} onClose={() => setOpenUserId(null)} />
      )}
    </>
  );
};

export default MembersSection;
