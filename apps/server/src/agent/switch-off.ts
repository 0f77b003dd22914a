import { siteAccess, siteStandings } from '../access/site-access';
import type { Context } from '../context';
import type { Change } from '../conversations/change';
import type { ConversationWriter } from '../conversations/writer';
import { isoAfter, MINUTE_MS } from '../time';
import { handOver } from './store-answer';

/** Older conversations have nobody waiting. They are handed over if their visitor writes again. */
const ONGOING_MS = 15 * MINUTE_MS;

function handoverIfAgentOff(conversationId: string): Change<void> {
  return {
    conversationId,
    apply(draft, batch) {
      if (batch.siteOf(draft).agent !== 'ready') handOver(draft, 'agent_off');
    },
  };
}

/** Hands over the ongoing conversations on those of these users' sites that have no agent now. */
async function handOverWhereAgentIsOff(
  { db, now }: Context,
  writer: ConversationWriter,
  userIds: string[],
): Promise<void> {
  const access = await siteAccess(db, { userIds }, now());
  const standings = await siteStandings(
    db,
    access.map(({ siteId }) => siteId),
    now(),
  );
  const siteIds = [...standings]
    .filter(([, { agent }]) => agent === 'agent_off' || agent === 'agent_not_in_plan')
    .map(([siteId]) => siteId);
  if (siteIds.length === 0) return;
  const ongoing = await db
    .selectFrom('conversations')
    .select('id')
    .where('siteId', 'in', siteIds)
    .where('lastMessageAt', '>', isoAfter(now(), -ONGOING_MS))
    .where('state', '=', 'agent')
    .execute();
  await writer.writeAll(ongoing.map(({ id }) => handoverIfAgentOff(id)));
}

/** If this fails, each conversation is still handed over at its visitor's next line. */
export function followAgentSwitch(context: Context, writer: ConversationWriter): void {
  context.events.on('access:changed', (userIds) => {
    handOverWhereAgentIsOff(context, writer, userIds).catch((err: unknown) =>
      context.log.warn({ err }, 'Conversations could not be handed over'),
    );
  });
}
