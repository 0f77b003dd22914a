import type { Page } from '@live-chat/protocol';
import { http } from './http';

/** For a list that the server sends whole. */
export async function fetchList<Item>(path: string): Promise<Item[]> {
  return (await http.get<Page<Item>>(path)).data.items;
}
