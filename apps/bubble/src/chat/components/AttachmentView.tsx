import type { Attachment } from '@live-chat/protocol';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { useConnection } from '../hooks/useConnection';
import { usePictureUrl } from '../hooks/usePictureUrl';
import { t } from '../strings';
import { FileChip, isPicture, Picture } from './FileFace';

interface Props {
  attachment: Attachment;
}

function StoredPicture({ attachment }: Props): VNode {
  const { url, isBroken, onError } = usePictureUrl(attachment.key);
  if (isBroken) return <FileChip file={attachment} />;
  return <Picture file={attachment} url={url} onError={onError} />;
}

/** The link is asked for at the tap, because one fetched earlier may have expired. */
export function AttachmentView({ attachment }: Props): VNode {
  const { fileLinks } = useConnection().client;
  const [hasFailed, setHasFailed] = useState(false);

  function openFile(): void {
    setHasFailed(false);
    fileLinks.get(attachment.key).then(
      (url) => open(url, '_blank', 'noopener'),
      () => setHasFailed(true),
    );
  }

  return (
    <>
      <button class="attachment" aria-label={attachment.name} onClick={openFile}>
        {isPicture(attachment) ? (
          <StoredPicture attachment={attachment} />
        ) : (
          <FileChip file={attachment} />
        )}
      </button>
      {hasFailed && <p class="meta error">{t.failed}</p>}
    </>
  );
}
