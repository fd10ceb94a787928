import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/app/dist');
