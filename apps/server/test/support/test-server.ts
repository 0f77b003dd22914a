import type { Account, PlanId } from '@live-chat/protocol';
import type { Context } from '../../src/context';
import { startServer, type Overrides, type RunningServer } from '../../src/server';
import { readSettings } from '../../src/settings';
import { ApiClient, type TestUser } from './api-client';
import { createTestStorage, type TestStorage } from './test-storage';

export interface TestServerOptions extends Omit<Overrides, 'now'> {
  /** Settings by their documented names. Rate limits are off unless set here. */
  env?: Record<string, string>;
}

/** A real server in this process, on a free port and its own storage. */
export async function startTestServer({
  env,
  ...overrides
}: TestServerOptions = {}): Promise<TestServer> {
  const storage = await createTestStorage();
  const clock = { aheadMs: 0 };
  const launch = (port: number): Promise<RunningServer> =>
    startServer(
      readSettings({
        RATE_LIMITS: 'off',
        LOG_LEVEL: 'error',
        ...storage.env,
        ...env,
        PORT: String(port),
      }),
      { terminal: () => undefined, now: () => new Date(Date.now() + clock.aheadMs), ...overrides },
    );
  return new TestServer(await launch(0), launch, storage, clock);
}

export class TestServer extends ApiClient {
  private isRunning = true;

  constructor(
    private server: RunningServer,
    private readonly launch: (port: number) => Promise<RunningServer>,
    private readonly storage: TestStorage,
    private readonly clock: { aheadMs: number },
  ) {
    super(`http://127.0.0.1:${server.port}`, server.context.settings.dataDir);
  }

  get context(): Context {
    return this.server.context;
  }

  get writer(): RunningServer['writer'] {
    return this.server.writer;
  }

  /** Moves the server's clock forward. Timers are not affected. */
  advanceClock(ms: number): void {
    this.clock.aheadMs += ms;
  }

  async setPlan(owner: TestUser, plan: PlanId, rest: Partial<Account> = {}): Promise<void> {
    const { db, events } = this.context;
    const { accountId } = owner;
    await db
      .updateTable('accounts')
      .set({ plan, ...rest })
      .where('id', '=', accountId)
      .execute();
    const team = await db
      .selectFrom('memberships')
      .select('userId')
      .where('accountId', '=', accountId)
      .execute();
    events.emit(
      'access:changed',
      team.map(({ userId }) => userId),
    );
  }

  /** Adds a member, or replaces their sites. They have a seat only on Studio. */
  async setMember(
    { accountId }: TestUser,
    { id: userId }: TestUser,
    siteIds: string[],
  ): Promise<void> {
    const { db, events, now } = this.context;
    const team = await db
      .selectFrom('memberships')
      .select('userId')
      .where('accountId', '=', accountId)
      .execute();
    if (!team.some((member) => member.userId === userId)) {
      await db
        .insertInto('memberships')
        .values({
          accountId,
          userId,
          role: 'member',
          ordinal: team.length,
          createdAt: now().toISOString(),
        })
        .execute();
    }
    await db
      .deleteFrom('membershipSites')
      .where((eb) => eb.and({ accountId, userId }))
      .execute();
    for (const siteId of siteIds) {
      await db.insertInto('membershipSites').values({ accountId, userId, siteId }).execute();
    }
    events.emit('access:changed', [userId]);
  }

  async setAgent(siteId: string, isOn: boolean): Promise<void> {
    await this.context.db
      .updateTable('sites')
      .set({ agentEnabled: isOn ? 1 : 0 })
      .where('id', '=', siteId)
      .execute();
  }

  /** Stops serving and keeps the data. */
  async stop(): Promise<void> {
    if (this.isRunning) await this.server.close();
    this.isRunning = false;
  }

  /** Starts again, with the same port and data. */
  async restart(): Promise<void> {
    await this.stop();
    this.server = await this.launch(this.server.port);
    this.isRunning = true;
  }

  /** Stops serving and deletes the data. */
  async close(): Promise<void> {
    await this.stop();
    await this.storage.remove();
  }
}
