import type { Site } from '@live-chat/protocol';
import type { ReactElement } from 'react';

export function SiteTeamCard(_props: { site: Site }): ReactElement | null {
  return null;
}
