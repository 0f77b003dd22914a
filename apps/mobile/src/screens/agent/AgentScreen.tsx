import type { ReactElement } from 'react';

export function AgentScreen(_props: { siteId: string }): ReactElement | null {
  return null;
}
