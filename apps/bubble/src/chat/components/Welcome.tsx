import type { VNode } from 'preact';
import { useConnection } from '../hooks/useConnection';
import { useStore } from '../hooks/useStore';
import { t } from '../strings';
import { MessageText } from './MessageText';

interface Props {
  /** The owner's own words, or empty. */
  text: string;
  onIntroduce: () => void;
}

export function Welcome({ text, onIntroduce }: Props): VNode {
  const { visitor } = useStore(useConnection().client.store);
  return (
    <div class="row welcome">
      <MessageText text={text || t.welcome} />
      {!visitor?.name && !visitor?.email && (
        <p class="meta muted">
          <button class="text-button" onClick={onIntroduce}>
            {t.addDetails}
          </button>
        </p>
      )}
    </div>
  );
}
