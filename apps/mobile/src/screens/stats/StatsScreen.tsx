import type { ReactElement } from 'react';

export function StatsScreen(): ReactElement | null {
  return null;
}
