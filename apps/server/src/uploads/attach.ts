import { ApiError, type Attachment, type MessageInput } from '@live-chat/protocol';
import type { Tx } from '../db/database';

interface Attaching {
  /** The sender: a user's id or a visitor's. */
  uploaderId: string;
  /** The conversation's site and visitor. */
  siteId: string;
  visitorId: string;
}

/**
 * Gives the sender's own uploads to a conversation, whose people may then fetch them.
 * A key that is gone, someone else's or in another conversation is refused, and nothing changes.
 */
export async function attachUploads(
  tx: Tx,
  { uploaderId, siteId, visitorId }: Attaching,
  wanted: MessageInput['attachments'] = [],
): Promise<Attachment[]> {
  if (wanted.length === 0) return [];
  const keys = wanted.map(({ key }) => key);
  const uploads = await tx
    .selectFrom('uploads')
    .select(['key', 'mime', 'size', 'name'])
    .where('key', 'in', keys)
    .where('uploaderId', '=', uploaderId)
    .where((eb) => eb('visitorId', 'is', null).or('visitorId', '=', visitorId))
    .forUpdate()
    .execute();

  const attachments = wanted.map(({ key, width, height }) => {
    const upload = uploads.find((candidate) => candidate.key === key);
    if (!upload)
      throw new ApiError('attachment_missing', 'An attachment is gone. Upload it again.');
    return { ...upload, width, height };
  });
  await tx.updateTable('uploads').set({ siteId, visitorId }).where('key', 'in', keys).execute();
  return attachments;
}
