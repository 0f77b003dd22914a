import type { TeamClient } from '@live-chat/sync';
import type { Translate } from '../i18n';
import { messageLine } from '../screens/inbox/row-preview';
import { visitorLabel } from '../screens/inbox/visitor-label';
import type { Push, PushGateway } from './push-gateway';
import { VisitorArrivals, type Arrival } from './visitor-arrivals';

/** Makes pushes from socket events, so it works only while the app runs. */
export class LocalPushGateway implements PushGateway {
  private readonly tokens = new Set<string>();
  private readonly handlers = new Set<(push: Push) => void>();

  constructor(
    private readonly client: TeamClient,
    private readonly t: Translate,
  ) {
    new VisitorArrivals(client, (arrival) => this.deliver(arrival));
  }

  register(token: string): Promise<void> {
    this.tokens.add(token);
    return Promise.resolve();
  }

  unregister(token: string): Promise<void> {
    this.tokens.delete(token);
    return Promise.resolve();
  }

  onReceive(handler: (push: Push) => void): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  private deliver(arrival: Arrival): void {
    if (this.tokens.size === 0) return;
    const push = this.describe(arrival);
    this.handlers.forEach((handler) => handler(push));
  }

  private describe({ conversation, message }: Arrival): Push {
    const { items: sites } = this.client.sites.store.getState();
    const siteName = sites.find(({ id }) => id === conversation.siteId)?.name;
    const body =
      message.sender === 'visitor'
        ? messageLine(message, this.t)
        : this.t('inbox.row.unread', { count: conversation.unreadForTeam });
    return {
      id: `${conversation.id}/${message.seq}`,
      conversationId: conversation.id,
      title: [visitorLabel(conversation.visitor, this.t), siteName].filter(Boolean).join(' · '),
      body,
    };
  }
}
