import { ApiError } from '@live-chat/protocol';
import { textSchema } from '@live-chat/protocol/schemas';

/** The fields of messages, blocks and attachments that hold words, in reading order. */
const WORDED_FIELDS = [
  'pretext',
  'title',
  'text',
  'value',
  'fields',
  'elements',
  'blocks',
  'attachments',
];
/** A list in a rich-text block in an attachment lies about a dozen levels down. */
const MAX_DEPTH = 20;
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&amp;': '&' };

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

function linesOf(node: unknown, depth = 0): string[] {
  if (depth > MAX_DEPTH) throw new ApiError('invalid_input', 'The payload is nested too deeply');
  if (typeof node === 'string' || typeof node === 'number') return [String(node)];
  if (Array.isArray(node)) return node.flatMap((item) => linesOf(item, depth + 1));
  if (!isObject(node)) return [];
  // A button's value is for the program behind it.
  const fields = node.type === 'button' ? ['text'] : WORDED_FIELDS.filter((field) => field in node);
  const lines = fields.flatMap((field) => linesOf(node[field], depth + 1)).filter(Boolean);
  if (node.type === 'rich_text_section') return [lines.join('')];
  return lines.length > 0 ? lines : linesOf(node.fallback ?? node.url, depth + 1);
}

/** `<address|label>` is a link; `<@id>`, `<#id|name>` and `<!here>` name people and rooms. */
function describeReference(reference: string, inside: string): string {
  const [target = '', label] = inside.split('|');
  if (/^(https?|mailto):/.test(target)) return label ? `${label} (${target})` : target;
  if (target.startsWith('!')) return label ?? `@${target.slice(1)}`;
  return /^[@#]/.test(target) ? target.charAt(0) + (label ?? target.slice(1)) : reference;
}

function plainText(markup: string): string {
  return markup
    .replace(/<([^<>]+)>/g, describeReference)
    .replace(/&(lt|gt|amp);/g, (entity) => ENTITIES[entity] ?? entity)
    .trim();
}

/** Senders label JSON in many ways, so the body itself says whether it is a form. */
function parseBody(body: string): unknown {
  const isJson = body.trimStart().startsWith('{');
  try {
    return JSON.parse(isJson ? body : (new URLSearchParams(body).get('payload') ?? ''));
  } catch {
    throw new ApiError('invalid_input', 'Send JSON, or a form whose field "payload" holds JSON');
  }
}

/** The words of a Slack-style payload, as plain text. */
export function readPayload(body: string): string {
  const lines = linesOf(parseBody(body)).map(plainText);
  // `text` often repeats the first block, for clients that draw no blocks.
  const text = (lines[0] === lines[1] ? lines.slice(1) : lines).filter(Boolean).join('\n');
  if (text === '') throw new ApiError('invalid_input', 'The payload holds no text');
  return textSchema.parse(text);
}
