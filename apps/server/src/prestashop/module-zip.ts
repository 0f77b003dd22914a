import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { strToU8, zipSync, type Zippable } from 'fflate';
import { INTEGRATIONS_FOLDER } from '../asset-folders';

const MODULE = 'livechatwidget';

/** The module as PrestaShop's "Upload a module" takes it, with the address of its server. */
export async function zipModule(serverUrl: string): Promise<Buffer> {
  const root = join(INTEGRATIONS_FOLDER, 'prestashop');
  const entries = await readdir(join(root, MODULE), { recursive: true, withFileTypes: true });
  const files: Zippable = {
    [`${MODULE}/server.json`]: strToU8(JSON.stringify({ url: serverUrl })),
  };
  for (const { parentPath, name } of entries.filter((entry) => entry.isFile())) {
    const path = join(parentPath, name);
    files[relative(root, path).replaceAll(sep, '/')] = await readFile(path);
  }
  return Buffer.from(zipSync(files));
}
