import type { ReactElement } from 'react';

export function InviteScreen(_props: { token: string }): ReactElement | null {
  return null;
}
