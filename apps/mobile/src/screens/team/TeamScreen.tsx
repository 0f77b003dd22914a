import type { ReactElement } from 'react';

export function TeamScreen(): ReactElement | null {
  return null;
}
