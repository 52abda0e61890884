import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PYTHON_PATH = path.join(ROOT_DIRECTORY, 'server/.venv/bin/python');
export const DATABASE_URL = process.env.DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306/handseal_dev';
export const DATA_DIRECTORY = path.resolve(ROOT_DIRECTORY, process.env.DATA_DIRECTORY ?? 'dev/.data');

export const PYTHON_ENVIRONMENT = {
  PYTHONPATH: ['dev/server', 'server'].map((directory) => path.join(ROOT_DIRECTORY, directory)).join(path.delimiter),
  PYTHONUNBUFFERED: '1',
};

/** Without these, the Expo CLI calls Expo's API and downloads a debugger. */
export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1', EXPO_NO_TELEMETRY: '1' };
