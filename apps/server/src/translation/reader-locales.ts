import { siteAccess } from '../access/site-access';
import type { Context } from '../context';
import { MINUTE_MS } from '../time';

/** The languages in which each site's team reads, kept so that a message costs no query. */
export class ReaderLocales {
  private readonly bySite = new Map<string, Promise<string[]>>();
  private forgottenAt = 0;

  constructor(private readonly context: Context) {
    context.events.on('access:changed', () => this.bySite.clear());
  }

  /** The owner's comes first. */
  of(siteId: string): Promise<string[]> {
    // A plan can lapse without an event, and quiet sites need not be held.
    if (performance.now() - this.forgottenAt > MINUTE_MS) {
      this.bySite.clear();
      this.forgottenAt = performance.now();
    }
    let locales = this.bySite.get(siteId);
    if (!locales) {
      locales = this.load(siteId);
      locales.catch(() => this.bySite.delete(siteId));
      this.bySite.set(siteId, locales);
    }
    return locales;
  }

  private async load(siteId: string): Promise<string[]> {
    const { db, now } = this.context;
    const team = await siteAccess(db, { siteId }, now());
    const owner = team.find(({ role }) => role === 'owner');
    if (!owner) return [];
    const users = await db
      .selectFrom('users')
      .select('locale')
      .where(
        'id',
        'in',
        team.map(({ userId }) => userId),
      )
      .orderBy((eb) => eb('id', '=', owner.userId), 'desc')
      .execute();
    return [...new Set(users.map(({ locale }) => locale))];
  }
}
