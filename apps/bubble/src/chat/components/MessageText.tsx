import { splitLinks } from '@live-chat/sync';
import type { VNode } from 'preact';
import { ExternalLink } from './ExternalLink';

export function MessageText({ text }: { text: string }): VNode {
  return (
    <p class="text" dir="auto">
      {splitLinks(text).map((run) =>
        run.url ? <ExternalLink href={run.url}>{run.text}</ExternalLink> : run.text,
      )}
    </p>
  );
}
