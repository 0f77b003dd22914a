import { expect } from '@playwright/test';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/**
 * Each SDK has a small program that takes the server's address and a site's key as arguments,
 * reads commands with tabs between their words, and answers each with `answer <result>`:
 *
 *     start <appId> [token]     the visitor's token
 *     send <clientId> <text>    the message's seq
 *     typing <true|false>, seen <seq>, listen <after>, stop    ok
 *
 * A failure's result is its error code, or `network`. While it listens, it prints
 * `message <seq> <sender> <text> [card titles] [file names]` for each entry,
 * `status typing=<bool> seen=<seq>` after each update, and `ended <code>` on a refusal.
 */
export class Driver {
  private readonly child;
  private readonly lines: string[] = [];

  constructor([program, ...options]: string[]) {
    this.child = spawn(program, options, { stdio: ['pipe', 'pipe', 'inherit'] });
    createInterface(this.child.stdout).on('line', (line) => this.lines.push(line));
  }

  async ask(...words: (string | number | boolean)[]): Promise<string> {
    const count = this.printed('answer').length;
    this.child.stdin.write(`${words.join('\t')}\n`);
    await expect
      .poll(() => this.printed('answer'), { intervals: [20], timeout: 60_000 })
      .toHaveLength(count + 1);
    return this.printed('answer')[count];
  }

  printed(kind: 'answer' | 'message' | 'status' | 'ended'): string[] {
    return this.lines
      .filter((line) => line.startsWith(`${kind} `))
      .map((line) => line.slice(kind.length + 1));
  }

  async close(): Promise<void> {
    if (this.child.exitCode !== null) return;
    this.child.stdin.end();
    await once(this.child, 'exit');
  }
}
