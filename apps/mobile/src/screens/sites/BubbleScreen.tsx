import type { ReactElement } from 'react';

export function BubbleScreen(_props: { siteId: string }): ReactElement | null {
  return null;
}
