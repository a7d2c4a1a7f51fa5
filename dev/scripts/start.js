// `npm run dev`: migrates the database, then runs the API, the worker, Metro and the preview.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');

const { concurrently } = require('concurrently');

const { DEV_SERVER_COMMAND, DEV_SERVER_ENV, PYTHON_PATH } = require('./devServer');

const API_PORT = 8000;
const PREVIEW_PORT = 8081;
const METRO_PORT = 8082;

const apiHost = process.env.API_HOST ?? '127.0.0.1';
const apiUrl = `http://${apiHost}:${API_PORT}`;

if (!fs.existsSync(PYTHON_PATH)) {
  console.error(
    'server/.venv is missing. Run: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements-dev.txt',
  );
  process.exit(1);
}

const migration = spawnSync(`${DEV_SERVER_COMMAND} migrate`, {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, ...DEV_SERVER_ENV },
});
if (migration.status !== 0) process.exit(1);

console.info(`API: ${apiUrl}  Preview: http://localhost:${PREVIEW_PORT}`);

const { result } = concurrently(
  [
    {
      name: 'api',
      command: `${DEV_SERVER_COMMAND} api --host ${apiHost} --port ${API_PORT}`,
      env: DEV_SERVER_ENV,
    },
    { name: 'worker', command: `${DEV_SERVER_COMMAND} worker`, env: DEV_SERVER_ENV },
    {
      name: 'metro',
      command: `expo start --dev-client --port ${METRO_PORT} --host ${process.env.API_HOST ? 'lan' : 'localhost'}`,
      env: { EXPO_PUBLIC_API_URL: apiUrl },
    },
    {
      name: 'preview',
      command: `expo start dev --web --port ${PREVIEW_PORT} --host localhost`,
      env: { EXPO_PUBLIC_PREVIEW_API_URL: apiUrl, BROWSER: 'none' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: 'auto' },
);

result.catch(() => {
  process.exitCode = 1;
});
