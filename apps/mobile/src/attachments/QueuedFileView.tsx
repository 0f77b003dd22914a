import type { OutboxEntry } from '@live-chat/sync';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useTeamClient } from '../hooks/useTeamClient';
import { deviceFiles } from './device-files';
import { FileChip } from './FileChip';
import { PictureFrame } from './PictureFrame';
import { UploadRing } from './UploadRing';

/** The file of a message that is still in the queue, drawn from the device's own copy. */
export function QueuedFileView({ entry }: { entry: OutboxEntry }): ReactElement | null {
  const { outbox } = useTeamClient();
  const progress = useStore(outbox.store, (state) => state.uploadProgress[entry.clientId]);
  const { file } = entry;
  if (!file) return null;

  const hasFailed = entry.failure !== null;
  const ring = progress !== undefined && <UploadRing name={file.name} progress={progress} />;
  return file.width === undefined ? (
    <FileChip file={file} hasFailed={hasFailed}>
      {ring}
    </FileChip>
  ) : (
    <PictureFrame picture={file} hasFailed={hasFailed}>
      <KeptPicture key={file.id} id={file.id} name={file.name} />
      {ring}
    </PictureFrame>
  );
}

function KeptPicture({ id, name }: { id: string; name: string }): ReactElement {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    // If the bytes cannot be read the frame stays empty, and the upload says why.
    const address = deviceFiles.addressOf(id).catch(() => undefined);
    void address.then(setUri);
    return () => void address.then((found) => found && deviceFiles.discard(found));
  }, [id]);
  return (
    <Image
      source={uri}
      accessibilityLabel={name}
      cachePolicy="memory"
      style={StyleSheet.absoluteFill}
    />
  );
}
