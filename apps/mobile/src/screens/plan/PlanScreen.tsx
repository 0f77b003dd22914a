import type { ReactElement } from 'react';

export function PlanScreen(): ReactElement | null {
  return null;
}
