import type { ChannelEvent } from '@live-chat/protocol';

interface ApiKeyRow {
  id: string;
  accountId: string;
  name: string;
  prefix: string;
  hash: string;
  createdAt: string;
  revokedAt: string | null;
}

export interface ChannelRow {
  id: string;
  accountId: string;
  name: string;
  /** Whoever has a webhook's address can post to it, so it is stored as a secret. */
  sealedUrl: string | null;
  events: string;
  lastResult: string | null;
  /** Nothing is posted before this. */
  pausedUntil: string | null;
  createdAt: string;
}

/** An event that waits to be posted. It points at its message, and so holds no visitor's text. */
export interface ChannelPostRow {
  channelId: string;
  conversationId: string;
  seq: number;
  event: ChannelEvent;
  createdAt: string;
}

interface ChannelEntryRow {
  id: string;
  channelId: string;
  ordinal: number;
  text: string;
  createdAt: string;
}

export interface DeveloperTables {
  apiKeys: ApiKeyRow;
  channels: ChannelRow;
  channelPosts: ChannelPostRow;
  channelEntries: ChannelEntryRow;
}
