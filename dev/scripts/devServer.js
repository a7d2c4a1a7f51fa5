const path = require('node:path');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const PYTHON_PATH = path.join(PROJECT_DIRECTORY, 'server/.venv/bin/python');

/** The shell command and environment for the server's development entry point. */
const DEV_SERVER_COMMAND = `"${PYTHON_PATH}" -m dev_server`;
const DEV_SERVER_ENV = {
  PYTHONPATH: ['server', 'dev']
    .map((name) => path.join(PROJECT_DIRECTORY, name))
    .join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

module.exports = { DEV_SERVER_COMMAND, DEV_SERVER_ENV, PYTHON_PATH };
