import type { Me } from '@live-chat/protocol';
import { http, sessionKeeper } from './http';

/** Fetches the user and their plan. If that fails, the stored ones stand until the next time. */
export function refreshProfile(): void {
  http
    .get<Me>('/me')
    .then(({ data }) => sessionKeeper.updateProfile(data))
    .catch(() => undefined);
}
