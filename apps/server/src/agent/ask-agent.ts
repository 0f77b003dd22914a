import { once } from 'node:events';
import { LIMITS, type Conversation } from '@live-chat/protocol';
import { messageSchema, textSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import { messagePage } from '../conversations/reads';
import type { Db } from '../db/database';
import { BEYOND_AGENT, type Agent, type AgentAnswer, type AgentQuestion } from './agent';

const RECENT_ENTRIES = 40;

/** An engine's words are held to the same rules as anyone's. */
const replySchema = z
  .object({ text: textSchema.max(LIMITS.messageText), cards: messageSchema.shape.cards.optional() })
  .refine(({ text, cards }) => text.trim() !== '' || Boolean(cards?.length));

export async function questionIn(db: Db, conversation: Conversation): Promise<AgentQuestion> {
  const { siteId, lastSeq, visitor } = conversation;
  const site = await db
    .selectFrom('sites')
    .select(['agentInstructions', 'domains'])
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();
  const { items } = await messagePage(db, conversation, {
    before: lastSeq + 1,
    limit: RECENT_ENTRIES,
  });
  // Return to agent is an entry too, so what the visitor wrote before it is history.
  const burstStart = items.findLastIndex(({ sender }) => sender !== 'visitor') + 1;
  return {
    siteId,
    domains: JSON.parse(site.domains) as string[],
    instructions: site.agentInstructions,
    language: visitor.language,
    history: items.slice(0, burstStart).filter(({ sender }) => sender !== 'system'),
    burst: items.slice(burstStart),
  };
}

/** Throws if the agent fails or answers nonsense, and as soon as `signal` aborts, heeded or not. */
export async function askAgent(
  agent: Agent,
  question: AgentQuestion,
  signal: AbortSignal,
): Promise<AgentAnswer> {
  signal.throwIfAborted();
  // No engine can see a photo or a file.
  if (question.burst.some(({ attachments }) => attachments.length > 0)) return BEYOND_AGENT;
  const abandoned = once(signal, 'abort').then(() => null);
  const answer = await Promise.race([agent.answer(question, signal), abandoned]);
  if (!answer) throw new Error('The agent did not answer in time');
  if (answer.type === 'reply') replySchema.parse(answer);
  return answer;
}
