import { findAffectedClubs } from '../../src/domain/accountDeletion';

const CLUB = { id: 'valley', name: 'Valley RC' };

const buildMembership = (userId, role) => ({ clubId: CLUB.id, userId, displayName: userId, role });

const findForOtherMembers = (otherMemberships) =>
  findAffectedClubs({
    userId: 'Sam',
    clubs: [CLUB],
    memberships: [buildMembership('Sam', 'admin'), ...otherMemberships],
  });

test('a club without another member is deleted', () => {
  expect(findForOtherMembers([])).toMatchObject({ deletedClubs: [CLUB], clubsWithoutAdmin: [] });
});

test('a club with another admin is not affected', () => {
  const result = findForOtherMembers([buildMembership('Alex', 'admin')]);

  expect(result).toEqual({ deletedClubs: [], clubsWithoutAdmin: [] });
});

test('a club without another admin lists its other members by name', () => {
  const { clubsWithoutAdmin } = findForOtherMembers([
    buildMembership('Zoe', 'treasurer'),
    buildMembership('Émile', 'member'),
  ]);

  expect(clubsWithoutAdmin).toMatchObject([
    { otherMembers: [{ displayName: 'Émile' }, { displayName: 'Zoe' }] },
  ]);
});
