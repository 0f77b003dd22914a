import { fileURLToPath } from 'node:url';

export interface AssetFolders {
  bubble: string;
  website: string;
}

// This file lies as deep in src/ as the bundle does in dist/, so the paths hold for both.
export const BUILT_ASSETS: AssetFolders = {
  bubble: fileURLToPath(new URL('../../bubble/dist', import.meta.url)),
  website: fileURLToPath(new URL('../../mobile/dist/web', import.meta.url)),
};

export const INTEGRATIONS_FOLDER = fileURLToPath(new URL('../../../integrations', import.meta.url));
