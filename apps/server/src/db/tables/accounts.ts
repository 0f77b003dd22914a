import type { Account, Site, User } from '@live-chat/protocol';

export interface AccountTables {
  users: User & { createdAt: string };
  accounts: Account & { createdAt: string };
  memberships: {
    accountId: string;
    userId: string;
    role: Site['role'];
    /** The order of joining, from the owner's 0. The plan's seats go to the lowest. */
    ordinal: number;
    createdAt: string;
  };
  /** The sites assigned to a member. An owner needs no rows here. */
  membershipSites: { accountId: string; userId: string; siteId: string };
}
