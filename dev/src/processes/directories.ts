import path from 'node:path';

export const DEV_DIRECTORY = path.resolve(__dirname, '../..');
export const ROOT_DIRECTORY = path.dirname(DEV_DIRECTORY);
export const OUTPUT_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
