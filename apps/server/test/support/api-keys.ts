import type { CreatedApiKey } from '@live-chat/protocol';
import type { ApiClient, TestUser } from './api-client';

export function createKey(api: ApiClient, owner: TestUser): Promise<CreatedApiKey> {
  return api.call('POST', '/api-keys', { token: owner.sessionToken, body: { name: 'Script' } });
}
