import type { CatalogSource, FileImport, NewSource } from '@live-chat/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { http } from './http';
import { fetchList } from './lists';
import { postFile } from './post-file';

/** Long enough to send 10 MB on a slow link and have it read. */
const IMPORT_TIMEOUT_MS = 5 * 60_000;

const sourcesOf = (siteId: string): string => `/sites/${siteId}/sources`;

export function fetchSources(siteId: string): Promise<CatalogSource[]> {
  return fetchList(sourcesOf(siteId));
}

export async function connectSource(siteId: string, source: NewSource): Promise<void> {
  await http.post(sourcesOf(siteId), source);
}

export async function syncSource({ siteId, id }: CatalogSource): Promise<void> {
  await http.post(`${sourcesOf(siteId)}/${id}/sync`, {});
}

export async function removeSource({ siteId, id }: CatalogSource): Promise<void> {
  await http.delete(`${sourcesOf(siteId)}/${id}`);
}

export function importProductFile(
  siteId: string,
  { file, uri, name, mimeType = 'application/octet-stream' }: DocumentPickerAsset,
): Promise<FileImport> {
  // Only a browser's picker gives the file itself.
  const part = file ?? { uri, name, type: mimeType };
  return postFile(`${sourcesOf(siteId)}/file`, name, part, { timeout: IMPORT_TIMEOUT_MS });
}
