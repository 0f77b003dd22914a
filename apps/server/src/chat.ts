import type { Agent } from './agent/agent';
import { AGENT_TIMING, AgentRunner, type AgentTiming } from './agent/agent-runner';
import { startAgent } from './agent/start-agent';
import { followAgentSwitch } from './agent/switch-off';
import { announceChannelEntries } from './channels/announce';
import type { Context } from './context';
import { conversationRoutes } from './conversations/routes';
import { ConversationWriter } from './conversations/writer';
import type { App } from './http/app';
import { announceCommit, announceTyping } from './realtime/announce';
import { followAccess } from './realtime/follow-access';
import { openNamespaces } from './realtime/namespaces';
import { serveTeam } from './realtime/team-sockets';
import { serveVisitors } from './realtime/visitor-sockets';
import { serveVisitorApi } from './visitor-api/serve';
import { Presence } from './visitors/presence';
import { visitorRoutes } from './visitors/routes';

export interface ChatOptions {
  agent?: Agent;
  agentTiming?: Partial<AgentTiming>;
}

/** Serves conversations over HTTP and sockets. Other features hook on through the writer. */
export async function startChat(
  app: App,
  context: Context,
  { agent = startAgent(app, context), agentTiming }: ChatOptions,
): Promise<ConversationWriter> {
  const namespaces = openNamespaces(app, context);
  const writer = new ConversationWriter(context, (draft) => announceCommit(namespaces, draft));
  const presence = new Presence(context, writer);
  const runner = new AgentRunner(context, {
    writer,
    agent,
    timing: { ...AGENT_TIMING, ...agentTiming },
    showTyping: ({ id: conversationId, siteId }, active) =>
      announceTyping(namespaces, siteId, {
        conversationId,
        active,
        sender: 'agent',
        memberId: null,
        memberName: null,
      }),
  });
  writer.addFollowUp((tx, draft) => runner.followUp(tx, draft));

  conversationRoutes(app, context, writer);
  visitorRoutes(app, context, writer);
  serveTeam(context, namespaces, writer);
  serveVisitors(context, namespaces, writer, presence);
  serveVisitorApi(app, context, { namespaces, writer, presence });
  followAccess(context, namespaces);
  announceChannelEntries(context, namespaces);
  followAgentSwitch(context, writer);

  app.addHook('preClose', (done) => {
    namespaces.close();
    done();
  });
  app.addHook('onClose', async () => {
    await presence.stop();
    await writer.idle();
  });
  await presence.start();
  return writer;
}
