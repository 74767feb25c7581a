import path from 'node:path';

export const DEV_FOLDER = path.resolve(__dirname, '..');
export const ROOT_FOLDER = path.resolve(DEV_FOLDER, '..');
