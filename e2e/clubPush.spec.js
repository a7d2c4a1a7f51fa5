import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';

import { sendChatMessage, test as clubTest } from './support/clubFixtures';
import { expect } from './support/fixtures';
import { DEV_SERVER_ENV, PYTHON_PATH } from '../dev/scripts/devServer';

const test = clubTest.extend({
  /** Runs the development worker, whose push sender prints each notification. */
  readWorkerOutput: async ({ club: _club }, provide) => {
    const worker = spawn(PYTHON_PATH, ['-m', 'dev_server', '--database-suffix', '_e2e', 'worker'], {
      env: { ...process.env, ...DEV_SERVER_ENV },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const chunks = [];
    worker.stdout.on('data', (chunk) => chunks.push(chunk));
    await provide(() => String(Buffer.concat(chunks)));
    worker.kill();
  },
});

test('acceptance check 11: a member whose app is closed gets a push', async ({
  account,
  member,
  openClub,
  readWorkerOutput,
}) => {
  const data = { token: randomUUID(), platform: 'android' };
  await member.api.sendRequest({ method: 'post', url: '/devices', data });
  const page = await openClub(account, 'Chat');

  await sendChatMessage(page, 'Finals start at noon.');

  await expect
    .poll(readWorkerOutput)
    .toContain('Push to 1 device(s): Valley RC Club: Sam Carter: Finals start at noon.');
});
