import {
  buildRoster,
  formatInvitation,
  getInitials,
  getMemberName,
  parseInviteCodeInput,
} from '../../../src/domain/club/members';

const MEMBERSHIPS = [
  { userId: 'zoe', displayName: 'Zoë', role: 'admin' },
  { userId: 'finn', displayName: 'finn', role: 'member' },
  { userId: 'emile', displayName: 'Émile', role: 'member' },
  { userId: 'robin', displayName: 'Robin', role: 'treasurer' },
];

test('sorts members by role, then by name without case or accents', () => {
  const { members } = buildRoster(MEMBERSHIPS, 'zoe');

  expect(members.map(({ userId }) => userId)).toEqual(['zoe', 'robin', 'emile', 'finn']);
});

test.each([
  ['zoe', { isAdmin: true, isLastAdmin: true, canReadLedger: true }],
  ['robin', { isAdmin: false, isLastAdmin: false, canReadLedger: true }],
  ['finn', { isAdmin: false, isLastAdmin: false, canReadLedger: false }],
  ['non-member', { isAdmin: false, isLastAdmin: false, canReadLedger: false }],
])('gives %s the permissions %j', (userId, expectedPermissions) => {
  expect(buildRoster(MEMBERSHIPS, userId)).toMatchObject(expectedPermissions);
});

test.each([
  ['robin', 'Robin'],
  ['non-member', 'Former member'],
  [null, 'Former member'],
])('names the author %s as %s', (userId, expectedName) => {
  expect(getMemberName(buildRoster(MEMBERSHIPS, 'zoe'), userId)).toBe(expectedName);
});

test.each([
  ['Sam Carter', 'SC'],
  ['robin', 'R'],
  ['Anna van der Berg', 'AB'],
  ['🏁 Émile', '🏁É'],
])('abbreviates %s as %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

test.each(['ACDE3467', 'acde3467', ' acde 3467\n', 'ACDE-3467'])('reads the code %j', (text) => {
  expect(parseInviteCodeInput(text)).toEqual({ value: 'ACDE3467' });
});

test('reads the code of a pasted invitation', () => {
  const invitation = formatInvitation('Valley RC Club', 'ACDE3467');

  expect(parseInviteCodeInput(invitation)).toEqual({ value: 'ACDE3467' });
});

test.each(['ACDE346', 'ACDE34679', 'ACDE346!'])('refuses the code %j', (text) => {
  expect(parseInviteCodeInput(text).errorMessage).toBe('An invite code has 8 letters and digits.');
});
