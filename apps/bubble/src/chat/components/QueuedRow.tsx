import type { OutboxEntry, QueuedFile } from '@live-chat/sync';
import type { VNode } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { failureText } from '../failure-text';
import { useConnection } from '../hooks/useConnection';
import { t } from '../strings';
import { FileChip, isPicture, Picture } from './FileFace';
import { Icon } from './Icon';
import { MessageText } from './MessageText';

function QueuedPicture({ file }: { file: QueuedFile }): VNode {
  const { files } = useConnection();
  const [url, setUrl] = useState<string>();
  const [isBroken, setIsBroken] = useState(false);

  useEffect(() => {
    const made = files.read(file).then((bytes) => bytes && URL.createObjectURL(bytes));
    void made.then(setUrl);
    return () => void made.then((address) => address && URL.revokeObjectURL(address));
  }, [files, file]);

  if (isBroken) return <FileChip file={file} />;
  return <Picture file={file} url={url} onError={() => setIsBroken(true)} />;
}

interface Props {
  entry: OutboxEntry;
  progress: number | undefined;
}

export function QueuedRow({ entry, progress }: Props): VNode {
  const { client } = useConnection();
  const { clientId, text, file, failure } = entry;
  return (
    <div class="row own">
      {text && <MessageText text={text} />}
      {file && (isPicture(file) ? <QueuedPicture file={file} /> : <FileChip file={file} />)}
      {failure ? (
        <p class="meta error">
          {failureText(failure)} ·
          <button class="text-button" onClick={() => client.retry(clientId)}>
            {t.retry}
          </button>
          ·
          <button class="text-button" onClick={() => client.outbox.remove(clientId)}>
            {t.remove}
          </button>
        </p>
      ) : (
        <p class="meta muted">
          {file && progress !== undefined && <progress value={progress} aria-label={file.name} />}
          {t.queued}
          <Icon name="clock" />
        </p>
      )}
    </div>
  );
}
