import type {
  GoogleAttempt,
  GoogleOutcome,
  GoogleProof,
  GoogleStartInput,
  Locale,
} from '@live-chat/protocol';
import { findOrCreateUser } from '../accounts/users';
import { startEmailSignIn } from '../auth/email-sign-in';
import { openSession } from '../auth/sessions';
import type { Context } from '../context';
import { transact } from '../db/transaction';
import { randomToken } from '../identity/secret';
import { isoAfter, MINUTE_MS } from '../time';
import { confirmationMail } from './confirmation-mail';
import { refusal, type GoogleAccount, type IdTokenReader } from './id-tokens';
import { findGoogleUser, joinGoogleAccount } from './identities';

export const CALLBACK_PATH = '/auth/google/callback';
const CONSENT_URL = 'https://accounts.google.com/o/oauth2/v2/auth';
const ATTEMPT_LIFETIME_MS = 15 * MINUTE_MS;

/** The ticket stays with whoever started, so an ID token caught on its way back is of no use. */
const nonceOf = ({ signer }: Context, ticket: string): string => signer.hash(`google ${ticket}`);

export async function startGoogleSignIn(
  context: Context,
  clientId: string,
  { returnTo }: GoogleStartInput,
): Promise<GoogleAttempt> {
  const { db, now, publicUrl } = context;
  const ticket = randomToken(32);
  const nonce = nonceOf(context, ticket);
  await db.deleteFrom('googleNonces').where('expiresAt', '<', now().toISOString()).execute();
  await db
    .insertInto('googleNonces')
    .values({ nonce, expiresAt: isoAfter(now(), ATTEMPT_LIFETIME_MS) })
    .execute();
  const query = new URLSearchParams({
    client_id: clientId,
    redirect_uri: publicUrl() + CALLBACK_PATH,
    response_type: 'id_token',
    response_mode: 'form_post',
    scope: 'openid email',
    prompt: 'select_account',
    state: returnTo,
    nonce,
  });
  return { ticket, url: `${CONSENT_URL}?${query.toString()}` };
}

export async function finishGoogleSignIn(
  context: Context,
  readIdToken: IdTokenReader,
  { idToken, ticket, locale = 'en' }: GoogleProof,
): Promise<GoogleOutcome> {
  const nonce = nonceOf(context, ticket);
  const account = await readIdToken(idToken, nonce);
  const tokens = await transact(context.db, async (tx) => {
    const now = context.now();
    const { numDeletedRows } = await tx
      .deleteFrom('googleNonces')
      .where('nonce', '=', nonce)
      .where('expiresAt', '>', now.toISOString())
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw refusal();

    const known = await findGoogleUser(tx, account.subject);
    if (known) return openSession(context, tx, known);
    if (!account.isVouchedFor) return null;
    const userId = await findOrCreateUser(tx, { email: account.email, locale }, now);
    await joinGoogleAccount(tx, account.subject, userId);
    return openSession(context, tx, userId);
  });
  return tokens ?? askToConfirm(context, account, locale);
}

/** Even for a new address, or its last owner could wait in the account for the present one. */
async function askToConfirm(
  context: Context,
  { subject, email }: GoogleAccount,
  locale: Locale,
): Promise<GoogleOutcome> {
  const signInHash = await startEmailSignIn(context, email, locale, confirmationMail);
  await context.db.insertInto('googleConfirmations').values({ signInHash, subject }).execute();
  return { confirmEmail: email };
}
