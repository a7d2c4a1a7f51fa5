import { group, sort } from 'd3-array';

import { normalizeText } from '../utils/text';

/**
 * Returns what deleting the account of `userId` means for their clubs: `deletedClubs` have no
 * other member, and `clubsWithoutAdmin` have no other admin. Each club lists its `otherMembers`.
 */
export const findAffectedClubs = ({ userId, clubs, memberships }) => {
  const otherMemberships = sort(
    memberships.filter((membership) => membership.userId !== userId),
    ({ displayName }) => normalizeText(displayName),
  );
  const membersByClubId = group(otherMemberships, ({ clubId }) => clubId);
  const clubsWithMembers = sort(clubs, ({ name }) => normalizeText(name)).map((club) => ({
    ...club,
    otherMembers: membersByClubId.get(club.id) ?? [],
  }));

  return {
    deletedClubs: clubsWithMembers.filter(({ otherMembers }) => otherMembers.length === 0),
    clubsWithoutAdmin: clubsWithMembers.filter(
      ({ otherMembers }) =>
        otherMembers.length > 0 && otherMembers.every(({ role }) => role !== 'admin'),
    ),
  };
};
