// `npm run seed`: creates the test logins and a season of demo data on the running dev server.
import { registerAccount } from './apiAccount';
import { DEMO_SEASON, insertSeasons } from './demoData/insertSeasons';

const connection = { baseUrl: `http://${process.env.API_HOST ?? '127.0.0.1'}:8000` };

const MESSAGES_BY_ERROR_CODE = {
  unreachable: `No API at ${connection.baseUrl}. Start "npm run dev" first.`,
  email_taken: 'The test logins already exist. They are listed in dev/README.md.',
};

const seedDatabase = async () => {
  const registerLogin = (role, displayName) =>
    registerAccount(connection, { email: `${role}@example.com`, displayName });
  const admin = await registerLogin('admin', 'Sam Carter');
  const treasurer = await registerLogin('treasurer', 'Priya Nair');
  const member = await registerLogin('member', 'Jonas Müller');

  const clubId = await insertSeasons({
    account: admin,
    members: [treasurer, member],
    countsPerSeason: DEMO_SEASON,
  });
  await admin.api.sendRequest({
    method: 'patch',
    url: `/clubs/${clubId}/members/${treasurer.user.id}`,
    data: { role: 'treasurer' },
  });
  console.info(`Sign in as ${admin.email} with the password ${admin.password}.`);
};

seedDatabase().catch((error) => {
  console.error(MESSAGES_BY_ERROR_CODE[error.code] ?? error);
  process.exitCode = 1;
});
