import type { BubbleStyle } from '@live-chat/protocol';

export interface SiteRow {
  id: string;
  accountId: string;
  /** The order of creation in the account. The lowest stay live under a smaller plan. */
  ordinal: number;
  name: string;
  /** A JSON array of hosts. */
  domains: string;
  publicKey: string;
  bubbleStyle: BubbleStyle;
  color: string;
  welcomeMessage: string;
  agentEnabled: 0 | 1;
  agentInstructions: string;
  installedAt: string | null;
  createdAt: string;
}

export interface SiteTables {
  sites: SiteRow;
}
