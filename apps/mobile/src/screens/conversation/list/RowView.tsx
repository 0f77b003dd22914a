import { memo, type ReactElement } from 'react';
import { AgentMessage } from '../messages/AgentMessage';
import { Caption } from '../messages/Caption';
import { ChangeLine, DayLine, UnreadLine } from '../messages/Lines';
import { PersonMessage } from '../messages/PersonMessage';
import type { Row } from './rows';

interface Props {
  row: Row;
  onToggleOriginals: () => void;
}

export const RowView = memo(function RowView({
  row,
  onToggleOriginals,
}: Props): ReactElement | null {
  switch (row.kind) {
    case 'day':
      return <DayLine day={row.day} />;
    case 'unread':
      return <UnreadLine />;
    case 'change':
      return <ChangeLine row={row} />;
    case 'caption':
      return <Caption row={row} onToggleOriginals={onToggleOriginals} />;
    case 'end':
      return null;
    case 'message': {
      const Author = row.author === 'agent' ? AgentMessage : PersonMessage;
      return <Author row={row} onToggleOriginals={onToggleOriginals} />;
    }
  }
});
