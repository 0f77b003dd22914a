import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export const fromRoot = (...segments: string[]): string => join(ROOT, ...segments);

export const BUILT_SERVER = fromRoot('apps/server/dist/main.js');
