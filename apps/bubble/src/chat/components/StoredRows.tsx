import { primaryLanguage, type Message } from '@live-chat/protocol';
import { Fragment, type VNode } from 'preact';
import { formatDay } from '../format';
import { useConnection } from '../hooks/useConnection';
import { useStore } from '../hooks/useStore';
import { t } from '../strings';
import { HandoverNotice } from './HandoverNotice';
import { MessageRow } from './MessageRow';

const RUN_GAP_MS = 5 * 60_000;

const isHandover = ({ stateChange }: Message): boolean => stateChange?.to === 'needs_human';
const dayOf = ({ createdAt }: Message): string => new Date(createdAt).toDateString();

/** A run is what one author wrote in one go. */
function isOneRun(first: Message | undefined, second: Message | undefined): boolean {
  if (!first || !second) return false;
  const gap = Date.parse(second.createdAt) - Date.parse(first.createdAt);
  return first.sender === second.sender && gap < RUN_GAP_MS;
}

interface Props {
  messages: readonly Message[];
  teamName: string;
  onQuickReply: ((text: string) => void) | undefined;
}

export function StoredRows({ messages, teamName, onQuickReply }: Props): VNode {
  const { visitor, conversation } = useStore(useConnection().client.store);
  const language = primaryLanguage(visitor?.language ?? navigator.language);
  const seenSeq = conversation?.seenByTeamSeq ?? 0;
  const shown = messages.filter((message) => message.sender !== 'system' || isHandover(message));
  const latestHandover = shown.findLast(isHandover);
  const authors = { visitor: t.you, agent: t.agent, member: teamName, system: undefined };

  function row(message: Message, index: number): VNode {
    const { seq, sender } = message;
    if (isHandover(message)) {
      return <HandoverNotice seq={seq} isLatest={message === latestHandover} />;
    }
    const isOwn = sender === 'visitor';
    const next = shown[index + 1];
    const isLastSeen = isOwn && seq <= seenSeq && (next?.seq ?? 0) > seenSeq;
    const delivery = seq <= seenSeq ? 'seen' : 'sent';
    return (
      <MessageRow
        message={message}
        author={isOneRun(shown[index - 1], message) ? undefined : authors[sender]}
        endsRun={isLastSeen || !isOneRun(message, next)}
        delivery={isOwn ? delivery : undefined}
        translation={isOwn ? undefined : message.translations[language]}
        onQuickReply={next ? undefined : onQuickReply}
      />
    );
  }

  return (
    <>
      {shown.map((message, index) => {
        const previous = shown[index - 1];
        const previousDay = previous ? dayOf(previous) : new Date().toDateString();
        return (
          <Fragment key={message.id}>
            {dayOf(message) !== previousDay && (
              <p class="day muted">{formatDay(message.createdAt)}</p>
            )}
            {row(message, index)}
          </Fragment>
        );
      })}
    </>
  );
}
