import type {
  Conversation,
  ConversationAction,
  InboxQuery,
  MessagePage,
  MessageQuery,
  Page,
  Site,
  SiteCounts,
} from '@live-chat/protocol';

/** The REST calls that the team's client makes. */
export interface TeamApi {
  /** `GET /sites` */
  sites(): Promise<Page<Site>>;
  /** `GET /conversations` */
  conversations(query: InboxQuery): Promise<Page<Conversation>>;
  /** `GET /conversations/counts` */
  counts(): Promise<Page<SiteCounts>>;
  /** `GET /conversations/:id` */
  conversation(id: string): Promise<Conversation>;
  /** `GET /conversations/:id/messages` */
  messages(id: string, query: MessageQuery): Promise<MessagePage>;
  /** `POST /conversations/:id/:action` */
  act(id: string, action: ConversationAction): Promise<Conversation>;
}
