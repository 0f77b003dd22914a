import {
  createMcpHandler,
  McpServer,
  type CallToolResult,
  type McpHttpHandler,
} from '@modelcontextprotocol/server';
import type { Context } from '../context';
import { toApiError } from '../http/errors';
import type { Actor } from '../http/guard';
import { TOOLS } from './tools';

const INSTRUCTIONS =
  'Live chat for websites. To add it to a project: find or create its site, add each domain that serves it, then put the snippet in the page.';

const asText = (value: object): CallToolResult['content'] => [
  { type: 'text', text: JSON.stringify(value) },
];

function serverFor(context: Context, actor: Actor): McpServer {
  const server = new McpServer(
    { name: 'live-chat', version: '1' },
    { instructions: INSTRUCTIONS, capabilities: { tools: { listChanged: false } } },
  );
  for (const tool of TOOLS) {
    const { name, description, input: inputSchema, isReadOnly } = tool;
    const annotations = { readOnlyHint: isReadOnly, destructiveHint: false, openWorldHint: false };
    server.registerTool(name, { description, inputSchema, annotations }, async (input) => {
      try {
        return { content: asText(await tool.run(context, actor, input)) };
      } catch (error) {
        return { isError: true, content: asText({ error: toApiError(error, context.log) }) };
      }
    });
  }
  return server;
}

/** Serves one request. Nothing is kept or left open, so any node can answer the next. */
export function handlerFor(context: Context, actor: Actor): McpHttpHandler {
  return createMcpHandler(() => serverFor(context, actor), { maxSubscriptions: 0 });
}
