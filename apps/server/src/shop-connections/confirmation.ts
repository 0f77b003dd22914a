import type { Locale } from '@live-chat/protocol';
import { findOrCreateUser } from '../accounts/users';
import { findOpenSignIn, startEmailSignIn } from '../auth/email-sign-in';
import type { SignInOffer } from '../auth/sign-in-mail';
import { SIGN_IN_STRINGS } from '../auth/strings';
import type { Context } from '../context';
import type { ShopConnectionRow } from '../db/tables/platforms';
import { transact } from '../db/transaction';
import { html } from '../html/html';
import type { Mail } from '../mail/mailer';
import { mailBody, mailButton } from '../mail/markup';
import { joinAccount, saveRequest, type ShopDetails } from './connections';
import { CONNECTION_STRINGS } from './strings';

/** Names the shop by its domain alone, so that no stranger's words reach an inbox. */
function confirmationMail(offer: SignInOffer, [domain = '']: string[]): Mail {
  const { to, locale, server, token, minutes } = offer;
  const t = CONNECTION_STRINGS[locale];
  const title = t.title(domain);
  const link = `${server}/connect?token=${token}`;
  const validity = SIGN_IN_STRINGS[locale].validity(minutes);
  return {
    to,
    subject: title,
    text: [t.useLink(domain), link, '', validity].join('\n'),
    html: mailBody(locale, title, [mailButton(link, t.connect), html`<p>${validity}</p>`]),
  };
}

/**
 * Anyone can type any address into a shop, so only a sign-in link made for this shop
 * joins it to an account. An ordinary sign-in never does.
 */
export async function askToConfirm(
  context: Context,
  shop: ShopDetails,
  { email, locale }: { email: string; locale: Locale },
): Promise<void> {
  const signInHash = await startEmailSignIn(context, email, locale, (offer) =>
    confirmationMail(offer, shop.domains),
  );
  await saveRequest(context, shop, signInHash);
}

/** The request that a link can still confirm. */
export function findRequest(
  context: Context,
  token: string,
): Promise<ShopConnectionRow | undefined> {
  return transact(context.db, async (tx) => {
    const signIn = await findOpenSignIn(context, tx, token);
    if (!signIn) return undefined;
    return tx
      .selectFrom('shopConnections')
      .selectAll()
      .where('signInHash', '=', signIn.tokenHash)
      .executeTakeFirst();
  });
}

/** Leaves the sign-in itself unspent. Of two presses at once, one does the work. */
export async function confirmRequest(context: Context, token: string): Promise<void> {
  const { db, now } = context;
  const taken = await transact(db, async (tx) => {
    const signIn = await findOpenSignIn(context, tx, token);
    if (!signIn) return undefined;
    const request = await tx
      .updateTable('shopConnections')
      .set({ signInHash: null })
      .where('signInHash', '=', signIn.tokenHash)
      .returningAll()
      .executeTakeFirst();
    return request && { request, signIn, userId: await findOrCreateUser(tx, signIn, now()) };
  });
  if (!taken) return;
  try {
    await joinAccount(context, taken.request, taken.userId);
  } catch (error) {
    // The link works again once the owner has made room in the plan.
    await db
      .updateTable('shopConnections')
      .set({ signInHash: taken.signIn.tokenHash })
      .where('id', '=', taken.request.id)
      .where('siteId', 'is', null)
      .execute();
    throw error;
  }
}
