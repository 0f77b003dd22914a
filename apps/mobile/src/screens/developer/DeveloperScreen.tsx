import type { ReactElement } from 'react';

export function DeveloperScreen(): ReactElement | null {
  return null;
}
