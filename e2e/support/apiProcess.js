import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { expect } from '@playwright/test';

import { DEV_SERVER_ENV, PYTHON_PATH } from '../../dev/scripts/devServer';

const STARTUP_TIMEOUT_MS = 60_000;

const findFreePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

/** Starts a further API process, by default on the database of the end-to-end tests. */
export const startApiProcess = async (databaseSuffix = '_e2e') => {
  const port = await findFreePort();
  const baseUrl = `http://127.0.0.1:${port}`;
  const commandArguments = `-m dev_server --database-suffix ${databaseSuffix} api --port ${port} --log-level error`;
  const child = spawn(PYTHON_PATH, commandArguments.split(' '), {
    env: { ...process.env, ...DEV_SERVER_ENV },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  await expect(() => fetch(`${baseUrl}/health`)).toPass({ timeout: STARTUP_TIMEOUT_MS });

  return {
    baseUrl,
    pid: child.pid,
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
};
