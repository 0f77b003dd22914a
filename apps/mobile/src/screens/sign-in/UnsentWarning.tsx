import type { TeamClient } from '@live-chat/sync';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { InlineError } from '../../components/InlineError';
import { useStrings } from '../../i18n';

/** Says how many replies signing out would lose, if any. */
export function UnsentWarning({ client: { outbox } }: { client: TeamClient }): ReactElement {
  const t = useStrings();
  const count = useStore(outbox.store, ({ entries }) => entries.length);
  // Another tab may have queued some.
  useEffect(() => void outbox.restore(), [outbox]);
  return <InlineError error={count > 0 && t('shell.unsent', { count })} />;
}
