import type { PaidPlanId } from '@live-chat/protocol';

export interface InviteRow {
  id: string;
  accountId: string;
  tokenHash: string;
  expiresAt: string;
  usedAt: string | null;
  createdAt: string;
}

export interface TeamTables {
  invites: InviteRow;
  inviteSites: { inviteId: string; siteId: string };
  /** An account's latest test purchase, which Restore grants again. */
  purchases: { accountId: string; plan: PaidPlanId; periodEnd: string };
}
