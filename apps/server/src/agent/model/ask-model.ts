import { createOpenAICompatible } from '@ai-sdk/openai-compatible';
import { nearestLocale, type Card, type Locale } from '@live-chat/protocol';
import { generateText, hasToolCall, stepCountIs, tool, type ToolSet } from 'ai';
import { z } from 'zod';
import { fold } from '../../catalog/fold';
import { detectLanguage } from '../../translation/detect-language';
import { BEYOND_AGENT, type AgentAnswer, type AgentQuestion } from '../agent';
import { pageButtons, productCard, quickReplies } from '../cards';
import type { Query } from '../language/queries';
import { understand } from '../language/understand';
import { burstText, isSmallTalk, lookUp } from '../look-up';
import type { Found, Retrieval } from '../retrieval/retrieval';
import { conversationFor, searchResults, systemPrompt } from './prompt';
import { isFitToSend } from './vet-reply';

const MAX_STEPS = 4;
const MAX_OUTPUT_TOKENS = 1000;
const MAX_CARDS = 3;

/** An OpenAI-compatible server of the operator's own. */
interface ModelServer {
  url: string;
  name: string;
  apiKey: string | undefined;
}

function toolsFor(locale: Locale, search: (query: Query) => Promise<Found>): ToolSet {
  return {
    search_shop: tool({
      description: "Searches the shop's products, pages and policies. Every keyword must match.",
      inputSchema: z.object({
        keywords: z.string().describe('One to three words, such as "wool jacket" or "returns"'),
        maxPrice: z.number().nullish(),
      }),
      async execute({ keywords, maxPrice }) {
        const { query } = understand(keywords, locale);
        return searchResults(await search({ ...query, max: maxPrice || query.max }));
      },
    }),
    hand_over: tool({
      description: 'Passes the conversation to a person from the shop.',
      inputSchema: z.object({}),
    }),
  };
}

/** The products that the reply names or, if it names none, what the last search found. */
function cardsFor(reply: string, findings: Found[], locale: Locale): Card[] {
  const all = new Map(findings.flatMap(({ products }) => products.map((one) => [one.id, one])));
  const named = [...all.values()].filter(({ title }) => fold(reply).includes(fold(title)));
  const last = findings.at(-1);
  const products = named.length > 0 ? named : (last?.products ?? []);
  return [
    ...products.slice(0, MAX_CARDS).map(productCard),
    ...pageButtons(
      last?.passages.find(({ page }) => page),
      locale,
    ),
    quickReplies(locale),
  ];
}

/** Lets the model word an answer from what the searches found. */
export async function askModel(
  { url, name, apiKey }: ModelServer,
  retrieval: Retrieval,
  question: AgentQuestion,
  signal: AbortSignal,
): Promise<AgentAnswer> {
  const language = detectLanguage(burstText(question), question.language);
  const locale = nearestLocale(language);
  const asked = understand(burstText(question), locale);
  const findings: Found[] = [];
  const keep = (found: Found): Found => {
    if (found.products.length + found.passages.length > 0) findings.push(found);
    return found;
  };

  const { text, toolCalls, finishReason } = await generateText({
    model: createOpenAICompatible({ name: 'operator', baseURL: url, apiKey })(name),
    system: systemPrompt(question.instructions, language),
    messages: conversationFor(question, keep(await lookUp(retrieval, question, asked))),
    tools: toolsFor(locale, (query) => retrieval.search(question, query).then(keep)),
    stopWhen: [stepCountIs(MAX_STEPS), hasToolCall('hand_over')],
    temperature: 0,
    maxOutputTokens: MAX_OUTPUT_TOKENS,
    maxRetries: 1,
    abortSignal: signal,
  });

  if (toolCalls.length > 0) return BEYOND_AGENT;
  const reply = text.replace(/^[\s\S]*<\/think>/, '').trim();
  if (finishReason !== 'stop' || reply === '') throw new Error('The model gave no whole answer');
  const isGrounded = findings.length > 0 || isSmallTalk(asked);
  if (!isGrounded || !isFitToSend(reply, question, findings)) return BEYOND_AGENT;
  return {
    type: 'reply',
    text: reply,
    cards: cardsFor(reply, findings, locale),
    language: detectLanguage(reply, language),
  };
}
