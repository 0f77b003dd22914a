import { ApiError, type Attachment, type SignedLink } from '@live-chat/protocol';
import { siteAccess } from '../access/site-access';
import type { Context } from '../context';
import type { UploadRow } from '../db/tables/uploads';
import { transact } from '../db/transaction';
import type { Caller } from '../identity/callers';
import { randomToken } from '../identity/secret';
import { DAY_MS, HOUR_MS } from '../time';
import type { IncomingFile } from './incoming-file';

export const LINK_LIFETIME_MS = HOUR_MS;
const UNATTACHED_LIFETIME_MS = DAY_MS;

type StoreUpload = (uploader: Caller, file: IncomingFile) => Promise<Attachment>;

const idOf = (caller: Caller): string =>
  caller.kind === 'visitor' ? caller.visitorId : caller.userId;

export function createUploader(context: Context): StoreUpload {
  const { db, files, jobs, now } = context;
  const enqueueSweep = jobs.define<string>('sweep-upload', (key) => sweep(context, key));

  return async (uploader, { name, mime, content }) => {
    const key = randomToken(16);
    // The sweep is booked first, so that a crash part way leaves no file behind for good.
    await transact(db, (tx) => enqueueSweep(tx, key, { delayMs: UNATTACHED_LIFETIME_MS }));
    const attachment = { key, mime, name, size: await files.put(key, content) };
    await db
      .insertInto('uploads')
      .values({
        ...attachment,
        uploaderId: idOf(uploader),
        chargedTo: uploader.kind === 'visitor' ? uploader.siteId : null,
        createdAt: now().toISOString(),
      })
      .execute();
    return attachment;
  };
}

/** The row goes before the file, so that a key whose file is gone can never be attached. */
async function sweep(context: Context, key: string): Promise<void> {
  await context.db
    .deleteFrom('uploads')
    .where('key', '=', key)
    .where('siteId', 'is', null)
    .execute();
  if (!(await findUpload(context, key))) await context.files.remove(key);
}

function findUpload({ db }: Context, key: string): Promise<UploadRow | undefined> {
  return db.selectFrom('uploads').selectAll().where('key', '=', key).executeTakeFirst();
}

/** A file is its uploader's until it is attached, and from then on its conversation's. */
async function maySee({ db, now }: Context, caller: Caller, upload: UploadRow): Promise<boolean> {
  const { siteId, visitorId, uploaderId } = upload;
  if (siteId === null) return idOf(caller) === uploaderId;
  if (caller.kind === 'visitor') return caller.visitorId === visitorId;
  const accountId = caller.kind === 'key' ? caller.accountId : undefined;
  return (await siteAccess(db, { userIds: [caller.userId], siteId, accountId }, now())).length > 0;
}

export async function linkToUpload(
  context: Context,
  caller: Caller,
  key: string,
): Promise<SignedLink> {
  const upload = await findUpload(context, key);
  if (!upload || !(await maySee(context, caller, upload)))
    throw new ApiError('not_found', 'There is no such file');
  const { token, expiresAt } = await context.signer.sign('download', { key }, LINK_LIFETIME_MS);
  return { url: `${context.publicUrl()}/download?token=${token}`, expiresAt };
}

export async function uploadBehindLink(context: Context, token: string): Promise<UploadRow> {
  const claims = await context.signer.verify('download', token);
  const upload = claims && (await findUpload(context, claims.key));
  if (!upload) throw new ApiError('not_found', 'This link has expired, or its file is gone');
  return upload;
}
