import type { Conversation } from '@live-chat/protocol';
import type { TeamApi } from '@live-chat/sync';
import { http } from './http';

async function get<Body>(url: string, params?: object): Promise<Body> {
  return (await http.get<Body>(url, { params })).data;
}

// An id can come from the address bar.
const pathOf = (id: string): string => `/conversations/${encodeURIComponent(id)}`;

export const teamApi: TeamApi = {
  sites: () => get('/sites'),
  conversations: (query) => get('/conversations', query),
  counts: () => get('/conversations/counts'),
  conversation: (id) => get(pathOf(id)),
  messages: (id, query) => get(`${pathOf(id)}/messages`, query),
  act: async (id, action) => (await http.post<Conversation>(`${pathOf(id)}/${action}`, {})).data,
};
