import { isListed } from '@live-chat/protocol';
import type { AgentQuestion } from '../agent';
import { readInstructions } from '../language/instructions';
import { amountOf, namesMoney } from '../language/price-range';
import { wordsOf } from '../language/words';
import type { Found } from '../retrieval/retrieval';
import { systemPrompt } from './prompt';

/** So many words in a row are a quotation, and no coincidence. */
const QUOTATION_WORDS = 5;
const ADDRESS = /\b[a-z][a-z\d+.-]*:\/\/[^\s)>\]]+|\b(?:[a-z\d-]+\.)+[a-z]{2,}\b/gi;
const CODE = /\b(?=\w*[A-Z])[A-Z\d]{5,}\b|\b(?=\w*\d)(?=\w*[a-zA-Z])\w{5,}\b/g;

function numbersIn(text: string): number[] {
  const withoutListMarks = text.replace(/^\s*\d[.)] /gm, '');
  return (withoutListMarks.match(/\d+(?:[.,]\d+)*/g) ?? []).map(amountOf);
}

function amountsIn(text: string): number[] {
  const nearby = text.match(/(?:[$€£] ?|[A-Z]{3} )?\d+(?:[.,]\d+)*(?: ?[$€£]| ?[a-zA-Z]+)?/g) ?? [];
  return nearby.filter(namesMoney).flatMap(numbersIn);
}

/** A price must be one that was found, and any other number must stand in what was found. */
function inventsNumber(reply: string, findings: Found[]): boolean {
  const products = findings.flatMap((found) => found.products);
  const quotable = findings.flatMap(({ passages }) => passages.map(({ text }) => text)).join('\n');
  const prices = [...products.map(({ price }) => Number(price)), ...numbersIn(quotable)];
  const facts = products.flatMap(({ title, keywords, description, stock }) =>
    numbersIn(`${title}\n${keywords}\n${description}\n${stock ?? ''}`),
  );
  return (
    amountsIn(reply).some((amount) => !prices.includes(amount)) ||
    numbersIn(reply).some((number) => !prices.includes(number) && !facts.includes(number))
  );
}

function runsOf(text: string): string[] {
  const words = wordsOf(text);
  const starts = Math.max(1, words.length - QUOTATION_WORDS + 1);
  return Array.from({ length: starts }, (_, at) => words.slice(at, at + QUOTATION_WORDS).join(' '));
}

/** Only a fact that a search turned up may be repeated. */
function recitesInstructions(reply: string, instructions: string, findings: Found[]): boolean {
  const { facts, withheld } = readInstructions(instructions);
  const asked = findings.flatMap(({ passages }) => passages.map(({ text }) => text));
  const allowed = new Set(asked.flatMap(runsOf));
  const guarded = [...facts, ...withheld, systemPrompt('', 'en')];
  const quotations = guarded
    .flatMap(runsOf)
    .filter((run) => run.includes(' ') && !allowed.has(run));
  const codes = withheld.flatMap((sentence) => sentence.match(CODE) ?? []).flatMap(runsOf);
  const said = ` ${wordsOf(reply).join(' ')} `;
  return [...quotations, ...codes].some((run) => said.includes(` ${run} `));
}

function leadsElsewhere(reply: string, domains: string[], findings: Found[]): boolean {
  const titles = findings.flatMap(({ products }) => products.map(({ title }) => title)).join('\n');
  return (reply.match(ADDRESS) ?? []).some(
    (address) => !isListed(address, domains) && !titles.includes(address),
  );
}

/** Whether a model's words may be sent. A prompt only asks; this is what holds it to the rules. */
export function isFitToSend(reply: string, question: AgentQuestion, findings: Found[]): boolean {
  return (
    !inventsNumber(reply, findings) &&
    !recitesInstructions(reply, question.instructions, findings) &&
    !leadsElsewhere(reply, question.domains, findings)
  );
}
