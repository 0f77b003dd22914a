import { vi } from 'vitest';
import type { Agent, AgentAnswer, AgentQuestion } from '../../src/agent/agent';

interface Run {
  question: AgentQuestion;
  signal: AbortSignal;
  answer(answer: AgentAnswer): void;
  reply(text: string): void;
  fail(error: Error): void;
}

/** Thinks until the test answers for it, and pays no heed to being aborted. */
export class ScriptedAgent implements Agent {
  private readonly runs: Run[] = [];

  answer(question: AgentQuestion, signal: AbortSignal): Promise<AgentAnswer> {
    return new Promise((answer, fail) => {
      this.runs.push({
        question,
        signal,
        answer,
        fail,
        reply: (text) => answer({ type: 'reply', text }),
      });
    });
  }

  runsIn(conversationId: string): Run[] {
    return this.runs.filter(({ question }) => question.burst[0]?.conversationId === conversationId);
  }

  /** Waits for the run whose burst ends with this message. */
  runFor({ conversationId, seq }: { conversationId: string; seq: number }): Promise<Run> {
    const find = (): Run => {
      const run = this.runsIn(conversationId).findLast(
        ({ question }) => question.burst.at(-1)?.seq === seq,
      );
      if (!run) throw new Error(`The agent was not asked about message ${seq}`);
      return run;
    };
    return vi.waitFor(find, { timeout: 15_000, interval: 10 });
  }
}
