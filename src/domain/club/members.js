import { sort } from 'd3-array';

import { CLUB_ROLES } from '../../constants/club';
import { normalizeText } from '../../utils/text';

const INVITE_CODE_PATTERN = /^[A-Z0-9]{8}$/;
const INVITATION_PROMPT = 'open the Club tab and enter the code';

/** Describes a club's `memberships` from the point of view of the user with `userId`. */
export const buildRoster = (memberships, userId) => {
  const membersByUserId = new Map(memberships.map((member) => [member.userId, member]));
  const role = membersByUserId.get(userId)?.role;
  const adminCount = memberships.filter((member) => member.role === 'admin').length;

  return {
    userId,
    members: sort(
      memberships,
      (member) => CLUB_ROLES.findIndex(({ value }) => value === member.role),
      (member) => normalizeText(member.displayName),
    ),
    membersByUserId,
    isAdmin: role === 'admin',
    isLastAdmin: role === 'admin' && adminCount === 1,
    canReadLedger: role === 'admin' || role === 'treasurer',
  };
};

/** `userId` is null on a record whose author deleted their account. */
export const getMemberName = (roster, userId) =>
  roster.membersByUserId.get(userId)?.displayName ?? 'Former member';

export const getInitials = (displayName) => {
  const [firstWord, ...otherWords] = displayName.trim().split(/\s+/);
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
};

export const formatInvitation = (clubName, inviteCode) =>
  `Join ${clubName} on Rostrum: ${INVITATION_PROMPT} ${inviteCode}`;

/** Also reads a pasted invitation, because messaging apps copy only whole messages. */
export const parseInviteCodeInput = (text) => {
  const value = text.split(INVITATION_PROMPT).at(-1).replace(/[\s-]/g, '').toUpperCase();
  return INVITE_CODE_PATTERN.test(value)
    ? { value }
    : { errorMessage: 'An invite code has 8 letters and digits.' };
};
