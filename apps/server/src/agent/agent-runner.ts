import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { TYPING_EXPIRY_MS, type Conversation } from '@live-chat/protocol';
import { siteStanding } from '../access/site-access';
import type { Context } from '../context';
import type { Draft } from '../conversations/draft';
import { findConversation } from '../conversations/reads';
import type { ConversationWriter } from '../conversations/writer';
import type { Tx } from '../db/database';
import { afterCommit } from '../db/transaction';
import type { Enqueue } from '../jobs/job-queue';
import { SECOND_MS } from '../time';
import { BEYOND_AGENT, type Agent } from './agent';
import { hasHadTheirShare } from './fair-share';
import { askAgent, questionIn } from './ask-agent';
import { agentOutcome, isOpen, type Outcome, type Turn } from './store-answer';

export interface AgentTiming {
  /** How long a visitor's line waits for the next one of its burst. */
  gatherMs: number;
  timeoutMs: number;
}

export const AGENT_TIMING: AgentTiming = { gatherMs: 800, timeoutMs: 45 * SECOND_MS };

/** An agent that hands over at once is never shown typing. */
const TYPING_AFTER_MS = 200;
const TYPING_RENEWAL_MS = TYPING_EXPIRY_MS / 3;

const FAILED: Outcome = { type: 'hand_over', reason: 'agent_failed' };

interface Parts {
  writer: ConversationWriter;
  agent: Agent;
  timing: AgentTiming;
  showTyping(conversation: Conversation, active: boolean): void;
}

/** Gives each burst of visitor lines one answer or one handover, through the job queue. */
export class AgentRunner {
  /** The run in progress on this node, by conversation. */
  private readonly runs = new Map<string, AbortController>();
  private readonly enqueue: Enqueue<Turn>;

  constructor(
    private readonly context: Context,
    private readonly parts: Parts,
  ) {
    this.enqueue = context.jobs.define<Turn>('agent-turn', (turn, { signal }) =>
      this.run(turn, signal),
    );
  }

  async followUp(tx: Tx, { added, current }: Draft): Promise<void> {
    const last = added.at(-1);
    if (!last) return;
    const { conversationId, seq } = last;
    const overtaken = this.runs.get(conversationId);
    if (overtaken) afterCommit(tx, () => overtaken.abort());
    if (last.sender === 'visitor' && current?.state === 'agent') {
      await this.enqueue(
        tx,
        { conversationId, seq },
        { dedupeKey: conversationId, delayMs: this.parts.timing.gatherMs },
      );
    }
  }

  private async run(turn: Turn, shutdown: AbortSignal): Promise<void> {
    const run = new AbortController();
    const abort = (): void => run.abort();
    const deadline = setTimeout(abort, this.parts.timing.timeoutMs);
    // Every run listens to this one signal, and the job queue bounds how many there are.
    setMaxListeners(0, shutdown);
    shutdown.addEventListener('abort', abort);
    this.runs.set(turn.conversationId, run);
    try {
      const conversation = await this.answerable(turn);
      shutdown.throwIfAborted();
      // The commit-time check knows why there is no answer, and whether a handover is due.
      const outcome = conversation ? await this.think(turn, conversation, run) : FAILED;
      // A turn that a shutdown cut short runs again after it.
      shutdown.throwIfAborted();
      await this.parts.writer.write(agentOutcome(turn, outcome));
    } finally {
      abort();
      clearTimeout(deadline);
      shutdown.removeEventListener('abort', abort);
      this.runs.delete(turn.conversationId);
    }
  }

  /** The conversation, if an answer to this turn could be stored now. */
  private async answerable(turn: Turn): Promise<Conversation | null> {
    const { db, now } = this.context;
    const conversation = await findConversation(db, turn.conversationId);
    if (!conversation || !isOpen(turn, conversation)) return null;
    const { agent } = await siteStanding(db, conversation.siteId, now());
    return agent === 'ready' ? conversation : null;
  }

  private async think(
    turn: Turn,
    conversation: Conversation,
    run: AbortController,
  ): Promise<Outcome> {
    if (await hasHadTheirShare(this.context, conversation.visitorId)) return BEYOND_AGENT;
    const question = await questionIn(this.context.db, conversation);
    // It ends by being aborted. If it fails sooner, typing expires and the answer still comes.
    this.typeWhileWanted(turn, conversation, run).catch(() => undefined);
    try {
      return await askAgent(this.parts.agent, question, run.signal);
    } catch (err) {
      if (!run.signal.aborted) this.context.log.warn({ err }, 'The agent failed');
      return FAILED;
    }
  }

  /** Also ends a run that was overtaken on another node, or whose agent was switched off. */
  private async typeWhileWanted(
    turn: Turn,
    conversation: Conversation,
    run: AbortController,
  ): Promise<void> {
    const { signal } = run;
    const showTyping = (active: boolean): void => this.parts.showTyping(conversation, active);
    await sleep(TYPING_AFTER_MS, undefined, { signal });
    signal.addEventListener('abort', () => showTyping(false));
    while (await this.answerable(turn)) {
      signal.throwIfAborted();
      showTyping(true);
      await sleep(TYPING_RENEWAL_MS, undefined, { signal });
    }
    run.abort();
  }
}
