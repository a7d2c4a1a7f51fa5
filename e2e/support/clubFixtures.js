import { randomUUID } from 'node:crypto';

import { fillField, openTab, pickFiles, pressButton } from './actions';
import { test as baseTest } from './fixtures';

const PDF_SOURCE = `%PDF-1.4
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R
/Resources <</Font <</F1 <</Type /Font /Subtype /Type1 /BaseFont /Helvetica>>>>>>>> endobj
4 0 obj <</Length 41>> stream
BT /F1 36 Tf 60 750 Td (Club rules) Tj ET
endstream endobj
trailer <</Root 1 0 R>>
%%EOF`;

export const PDF_FILE = {
  name: 'Club rules.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.from(PDF_SOURCE),
};
export const IMAGE_PATH = 'assets/icon.png';

/** Creates a club through the API, and returns a client that acts as its `admin`. */
export const createTestClub = async (admin, name = 'Valley RC Club') => {
  const id = randomUUID();
  const sendRequest = (method, path, data) =>
    admin.api.sendRequest({ method, url: `/clubs${path}`, data });
  const getInviteCode = async () => (await sendRequest('get', `/${id}/invite-code`)).inviteCode;
  await sendRequest('post', '', { id, name, currency: 'USD' });

  return {
    id,
    getInviteCode,
    addMember: async ({ api }) => {
      const data = { inviteCode: await getInviteCode() };
      await api.sendRequest({ method: 'post', url: '/clubs/join', data });
    },
    setRole: ({ user }, role) => sendRequest('patch', `/${id}/members/${user.id}`, { role }),
    removeMember: ({ user }) => sendRequest('delete', `/${id}/members/${user.id}`),
    insertRecord: (table, fields, author = admin) =>
      author.insertRecord(table, { clubId: id, ...fields }),
  };
};

export const openClubSection = async (page, name) => {
  await openTab(page, 'Club');
  await openTab(page, name);
};

export const sendChatMessage = async (page, text) => {
  await fillField(page, 'Message', text);
  await pressButton(page, 'Send');
};

export const uploadDocument = async (page, file) => {
  await pickFiles(page, /^Add (a|your first) document$/, file);
  await pressButton(page, 'Upload');
};

/** Adds a `club` of two: `account` is its admin, Sam Carter, and `member` is Robin Lee. */
export const test = baseTest.extend({
  member: async ({ createAccount }, provide) =>
    provide(await createAccount({ displayName: 'Robin Lee' })),

  club: async ({ account, member }, provide) => {
    const club = await createTestClub(account);
    await club.addMember(member);
    await provide(club);
  },

  /** `openClub(account, sectionName)` returns a new phone that shows that section of `club`. */
  openClub: ({ openDevice, club: _club }, provide) =>
    provide(async (account, sectionName) => {
      const page = await openDevice(account);
      await openClubSection(page, sectionName);
      return page;
    }),
});
