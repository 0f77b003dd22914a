import type { Message, Site } from '@live-chat/protocol';
import { Readable } from 'node:stream';
import type { AgentQuestion } from '../../src/agent/agent';
import { replaceCatalog } from '../../src/catalog/snapshots';
import type { SourceItem, SourceProduct } from '../../src/catalog/source-reader';
import { saveSource } from '../../src/catalog/sources';
import type { Context } from '../../src/context';

export function product(
  title: string,
  price: number,
  rest: Partial<SourceProduct> = {},
): SourceProduct {
  return {
    externalId: title,
    title,
    price,
    currency: 'USD',
    description: '',
    keywords: '',
    stock: null,
    inStock: rest.stock !== 0,
    imageUrl: null,
    pageUrl: null,
    ...rest,
  };
}

/** Gives a site these products and pages, as a sync of that kind of source would. */
export async function stock(
  context: Context,
  siteId: string,
  items: SourceItem[],
  kind: 'file' | 'website' = 'file',
): Promise<void> {
  const source = { siteId, kind, label: 'Stock', connection: null, status: 'ready' } as const;
  const { id } = await saveSource(context.db, source, context.now());
  await replaceCatalog(context, id, Readable.from(items));
}

/** Puts a visitor's lines to an engine one by one, and returns its answer to the last. */
export async function converse<Answer extends { type: string }>(
  answer: (question: AgentQuestion) => Promise<Answer>,
  site: Pick<Site, 'id' | 'domains' | 'agentInstructions'>,
  lines: string | string[],
  language = 'en',
): Promise<Answer> {
  const { id: siteId, domains, agentInstructions: instructions } = site;
  const history: Message[] = [];
  const answers: Answer[] = [];
  for (const text of [lines].flat()) {
    const line = { sender: 'visitor', text, cards: null } as Message;
    const reply = await answer({ siteId, domains, instructions, language, history, burst: [line] });
    history.push(line, { ...line, sender: 'agent', ...reply });
    answers.push(reply);
  }
  return answers.at(-1) as Answer;
}
