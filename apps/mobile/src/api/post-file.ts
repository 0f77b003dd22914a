import type { AxiosRequestConfig } from 'axios';
import { http } from './http';

/** React Native reads a part from disk when given its address in place of a Blob. */
export type FormPart = Blob | { uri: string; name: string; type: string };

export async function postFile<Body>(
  path: string,
  name: string,
  part: FormPart,
  config: AxiosRequestConfig,
): Promise<Body> {
  const form = new FormData();
  // React Native percent-encodes a part's own file name.
  form.append('name', name);
  form.append('file', part as Blob, name);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return (await http.post<Body>(path, form, { ...config, headers })).data;
}
