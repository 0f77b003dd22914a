import type { Activity, Message } from '@live-chat/protocol';
import { sql } from 'kysely';
import type { Draft } from '../conversations/draft';
import type { Tx } from '../db/database';
import { difference, eachMeasure, NO_ACTIVITY, quarterOf } from './activity';

type Addition = Pick<Draft, 'added' | 'now'> & { visitor: { siteId: string } };

const COUNTS: Record<keyof Activity, (entry: Message) => boolean> = {
  conversations: ({ seq }) => seq === 1,
  messages: ({ sender }) => sender !== 'system',
  agentReplies: ({ sender }) => sender === 'agent',
  handovers: ({ stateChange }) => stateChange?.to === 'needs_human',
};

// A server whose clock lags adds to the latest quarter, so that readings only ever grow.
const isLater = sql`excluded.quarter > activity_totals.quarter`;
const ADD_TO_TOTALS = {
  ...eachMeasure(
    (measure) =>
      sql<number>`${sql.ref(`activityTotals.${measure}`)} + ${sql.ref(`excluded.${measure}`)}`,
  ),
  quarter: sql<string>`case when ${isLater} then excluded.quarter else activity_totals.quarter end`,
  openedQuarter: sql<0 | 1>`case when ${isLater} then 1 else 0 end`,
};

function activityBySite(drafts: Addition[]): Map<string, Activity> {
  const bySite = new Map<string, Activity>();
  for (const { added, visitor } of drafts) {
    if (added.length === 0) continue;
    const before = bySite.get(visitor.siteId) ?? NO_ACTIVITY;
    bySite.set(
      visitor.siteId,
      eachMeasure((measure) => before[measure] + added.filter(COUNTS[measure]).length),
    );
  }
  return bySite;
}

/**
 * Each site has running totals, like a meter, and a reading is kept from the start of every quarter
 * of an hour in which they move. A commit costs one statement, and a second once a quarter.
 */
export async function recordActivity(tx: Tx, drafts: Addition[]): Promise<void> {
  const added = activityBySite(drafts);
  const [first] = drafts;
  if (!first || added.size === 0) return;
  const quarter = quarterOf(Date.parse(first.now));
  const additions = [...added]
    .map(([siteId, activity]) => ({ siteId, quarter, ...activity, openedQuarter: 1 as const }))
    // Every server locks these rows in the same order.
    .sort((a, b) => (a.siteId < b.siteId ? -1 : 1));

  const totals = await tx
    .insertInto('activityTotals')
    .values(additions)
    .onConflict((conflict) => conflict.column('siteId').doUpdateSet(ADD_TO_TOTALS))
    .returningAll()
    .execute();
  const readings = totals
    .filter(({ openedQuarter }) => openedQuarter === 1)
    .map(({ siteId, ...total }) => ({
      siteId,
      quarter,
      ...difference(total, added.get(siteId) ?? NO_ACTIVITY),
    }));
  if (readings.length > 0) await tx.insertInto('activityReadings').values(readings).execute();
}
