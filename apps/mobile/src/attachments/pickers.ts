import { LIMITS } from '@live-chat/protocol';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickedFile, type PickedFile } from './picked-file';

/** The system's photo picker needs no permission. Its default quality hands over the original. */
export async function pickPhotos(): Promise<PickedFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: LIMITS.attachmentsPerMessage,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType }) =>
    pickedFile(uri, fileName ?? uri.slice(uri.lastIndexOf('/') + 1), mimeType),
  );
}

export async function pickDocuments(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType }) => pickedFile(uri, name, mimeType));
}
