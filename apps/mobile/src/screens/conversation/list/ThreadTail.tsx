import type { OutboxState } from '@live-chat/sync';
import { useLayoutEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useTeamClient } from '../../../hooks/useTeamClient';
import { Typists } from '../messages/Typists';
import { buildTail } from './build-rows';
import type { RowSource } from './rows';
import { RowView } from './RowView';
import { useSteadyRows } from './useRows';

interface Props {
  conversationId: string;
  source: RowSource;
  onToggleOriginals: () => void;
  onQueueDrawn: () => void;
}

/**
 * The last caption, the queued replies and who is typing. These change most often and must show at
 * once, so they stand below the list, which would measure all of its rows again for each change.
 */
export function ThreadTail({
  conversationId,
  source,
  onToggleOriginals,
  onQueueDrawn,
}: Props): ReactElement {
  const queued = useStore(
    useTeamClient().outbox.store,
    useShallow(({ entries }: OutboxState) =>
      entries.filter((entry) => entry.conversationId === conversationId),
    ),
  );
  useLayoutEffect(onQueueDrawn, [onQueueDrawn, queued]);

  const rows = useSteadyRows(buildTail(source, queued));
  return (
    <>
      {rows.map((row) => (
        <RowView key={row.key} row={row} onToggleOriginals={onToggleOriginals} />
      ))}
      <Typists conversationId={conversationId} />
    </>
  );
}
