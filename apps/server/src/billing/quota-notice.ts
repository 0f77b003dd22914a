import { siteStanding } from '../access/site-access';
import type { Context } from '../context';
import type { ConversationWriter } from '../conversations/writer';
import { announceToTeam } from '../team/announce-team';

/** Tells the team when a reply uses the last of the quota, so that apps stop offering the agent. */
export function announceSpentQuota(context: Context, writer: ConversationWriter): void {
  writer.addFollowUp(async (tx, { added, visitor }) => {
    if (!added.some(({ sender }) => sender === 'agent')) return;
    const { agent, accountId } = await siteStanding(tx, visitor.siteId, context.now());
    if (agent === 'agent_quota_spent') await announceToTeam(context, tx, accountId);
  });
}
