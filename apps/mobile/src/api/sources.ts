import type { CatalogSource, FileImport, NewSource, Page } from '@live-chat/protocol';
import type { DocumentPickerAsset } from 'expo-document-picker';
import { http } from './http';

/** Long enough to send 10 MB on a slow link and have it read. */
const IMPORT_TIMEOUT_MS = 5 * 60_000;

const sourcesOf = (siteId: string): string => `/sites/${siteId}/sources`;

export async function fetchSources(siteId: string): Promise<CatalogSource[]> {
  return (await http.get<Page<CatalogSource>>(sourcesOf(siteId))).data.items;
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

export async function importProductFile(
  siteId: string,
  { file, uri, name, mimeType = 'application/octet-stream' }: DocumentPickerAsset,
): Promise<FileImport> {
  const form = new FormData();
  form.append('name', name);
  // A browser's picker gives the file itself; React Native reads it from its address.
  form.append('file', file ?? ({ uri, name, type: mimeType } as unknown as Blob), name);
  const { data } = await http.post<FileImport>(`${sourcesOf(siteId)}/file`, form, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: IMPORT_TIMEOUT_MS,
  });
  return data;
}
