import type { Site } from '@live-chat/protocol';
import type { AgentAnswer } from '../../src/agent/agent';
import { BuiltInAgent } from '../../src/agent/built-in-agent';
import { Retrieval } from '../../src/agent/retrieval/retrieval';
import type { SourceItem } from '../../src/catalog/source-reader';
import { converse, stock } from './stocked-shop';
import { startTestServer, type TestServer } from './test-server';

export type Ask = (lines: string | string[], language?: string) => Promise<AgentAnswer>;

export interface BuiltInShops {
  server: TestServer;
  open(
    items: SourceItem[],
    instructions?: string,
    kind?: 'website',
  ): Promise<{ site: Site; ask: Ask }>;
  close(): Promise<void>;
}

/** A server on which to stock shops and question the built-in engine about them. */
export async function startBuiltInShops(): Promise<BuiltInShops> {
  const server = await startTestServer();
  const retrieval = new Retrieval(server.context);
  const agent = new BuiltInAgent(retrieval);
  return {
    server,
    async open(items, agentInstructions = '', kind) {
      const site = { ...(await server.createSite(await server.signIn())), agentInstructions };
      await stock(server.context, site.id, items, kind);
      const ask: Ask = (lines, language) =>
        converse((question) => agent.answer(question), site, lines, language);
      return { site, ask };
    },
    async close() {
      await retrieval.close();
      await server.close();
    },
  };
}
