import { randomInt } from 'node:crypto';
import {
  ApiError,
  LIMITS,
  type EmailVerifyInput,
  type Locale,
  type TokenPair,
} from '@live-chat/protocol';
import { findOrCreateUser } from '../accounts/users';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { SignInRow } from '../db/tables/auth';
import { transact } from '../db/transaction';
import { confirmGoogleAccount } from '../google/identities';
import { randomToken } from '../identity/secret';
import type { Mail } from '../mail/mailer';
import { DAY_MS, isoAfter, MINUTE_MS } from '../time';
import { openSession } from './sessions';
import { signInMail, type SignInOffer } from './sign-in-mail';

const LIFETIME_MINUTES = 15;
const GUESSES_PER_CODE = 5;
const GUESSES_PER_DAY = 20;
/** Whoever fills this cap only sends the address's owner links that work. */
const MAX_OPEN_SIGN_INS = 5;

const expiryOf = (signIn: SignInRow): string =>
  isoAfter(signIn.createdAt, LIFETIME_MINUTES * MINUTE_MS);
const isOpen = (signIn: SignInRow, now: Date): boolean =>
  signIn.usedAt === null && now.toISOString() < expiryOf(signIn);

/**
 * Never looks at the users table, so that no answer can tell who has an account.
 * Returns the hash by which the sign-in is stored.
 */
export async function startEmailSignIn(
  context: Context,
  email: string,
  locale: Locale,
  compose: (offer: SignInOffer) => Mail = signInMail,
): Promise<string> {
  const { db, signer, mailer, log, now } = context;
  const token = randomToken(32);
  const tokenHash = signer.hash(token);
  const code = String(randomInt(10 ** LIMITS.signInCodeDigits)).padStart(
    LIMITS.signInCodeDigits,
    '0',
  );

  await db.deleteFrom('signIns').where('createdAt', '<', isoAfter(now(), -DAY_MS)).execute();
  await transact(db, async (tx) => {
    if (context.settings.rateLimits) await requireRoomForMail(tx, email, now());
    const codeHash = signer.hash(`${email} ${code}`);
    await tx
      .insertInto('signIns')
      .values({
        tokenHash,
        codeHash,
        email,
        locale,
        wrongGuesses: 0,
        createdAt: now().toISOString(),
      })
      .execute();
  });

  // Sent at once and not as a job, which would hold the token in the clear and hide a failure.
  const server = context.publicUrl();
  try {
    await mailer.send(
      compose({ to: email, locale, server, token, code, minutes: LIFETIME_MINUTES }),
    );
    return tokenHash;
  } catch (err) {
    log.error({ err }, 'A sign-in mail could not be sent');
    await db
      .updateTable('signIns')
      .set({ usedAt: now().toISOString() })
      .where('tokenHash', '=', tokenHash)
      .execute();
    throw new ApiError('unavailable', 'The email could not be sent. Try again in a moment.');
  }
}

async function requireRoomForMail(tx: Tx, email: string, now: Date): Promise<void> {
  const open = (await lockSignInsOfTheDay(tx, email, now)).filter((signIn) => isOpen(signIn, now));
  const blocking = open.at(-MAX_OPEN_SIGN_INS);
  if (!blocking) return;
  const retryAfterMs = Date.parse(expiryOf(blocking)) - now.getTime();
  throw new ApiError(
    'rate_limited',
    'Use one of the emails already sent to this address',
    retryAfterMs,
  );
}

export async function verifyEmailSignIn(
  context: Context,
  proof: EmailVerifyInput,
): Promise<TokenPair> {
  // A wrong guess returns, and does not throw, so that its count is committed.
  const tokens = await transact(context.db, async (tx) => {
    const signIn = await ('token' in proof
      ? findOpenSignIn(context, tx, proof.token)
      : findByCode(context, tx, proof));
    if (!signIn) return null;
    const now = context.now();
    await tx
      .updateTable('signIns')
      .set({ usedAt: now.toISOString() })
      .where('tokenHash', '=', signIn.tokenHash)
      .execute();
    const userId = await findOrCreateUser(tx, signIn, now);
    await confirmGoogleAccount(tx, signIn.tokenHash, userId);
    return openSession(context, tx, userId);
  });
  if (!tokens) throw new ApiError('invalid_sign_in', 'This link or code is wrong, used or expired');
  return tokens;
}

export async function findOpenSignIn(
  { signer, now }: Context,
  tx: Tx,
  token: string,
): Promise<SignInRow | undefined> {
  const signIn = await tx
    .selectFrom('signIns')
    .selectAll()
    .where('tokenHash', '=', signer.hash(token))
    .forUpdate()
    .executeTakeFirst();
  return signIn && isOpen(signIn, now()) ? signIn : undefined;
}

/** Guessing uses up codes and never links, so it cannot lock the address's owner out. */
async function findByCode(
  context: Context,
  tx: Tx,
  { email, code }: { email: string; code: string },
): Promise<SignInRow | undefined> {
  const now = context.now();
  const signIns = await lockSignInsOfTheDay(tx, email, now);
  const guessesLeft = signIns.reduce(
    (left, { wrongGuesses }) => left - wrongGuesses,
    GUESSES_PER_DAY,
  );
  if (guessesLeft <= 0) {
    throw new ApiError('rate_limited', 'Too many wrong codes today. Use the link in the email.');
  }
  // One guess is tried against every open code, and so counts against each.
  const tried = signIns
    .filter((signIn) => isOpen(signIn, now) && signIn.wrongGuesses < GUESSES_PER_CODE)
    .slice(-guessesLeft);
  const codeHash = context.signer.hash(`${email} ${code}`);
  const match = tried.find((signIn) => signIn.codeHash === codeHash);
  if (!match && tried.length > 0) {
    await tx
      .updateTable('signIns')
      .set((eb) => ({ wrongGuesses: eb('wrongGuesses', '+', 1) }))
      .where(
        'tokenHash',
        'in',
        tried.map(({ tokenHash }) => tokenHash),
      )
      .execute();
  }
  return match;
}

/** Oldest first. */
function lockSignInsOfTheDay(tx: Tx, email: string, now: Date): Promise<SignInRow[]> {
  return tx
    .selectFrom('signIns')
    .selectAll()
    .where('email', '=', email)
    .where('createdAt', '>=', isoAfter(now, -DAY_MS))
    .orderBy('createdAt')
    .orderBy('tokenHash')
    .forUpdate()
    .execute();
}
