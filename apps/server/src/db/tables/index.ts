import type { AccountTables } from './accounts';
import type { AuthTables } from './auth';
import type { ChatTables } from './chat';
import type { TeamTables } from './team';
import type { StatsTables } from './stats';
import type { CatalogTables } from './catalog';
import type { EmailedReplyTables } from './emailed-replies';
import type { DeveloperTables } from './developer';
import type { PlatformTables } from './platforms';
import type { GoogleTables } from './google';
import type { JobTables } from './jobs';
import type { SiteTables } from './sites';
import type { UploadTables } from './uploads';

/** Ids, ISO timestamps and JSON are text, and flags are 0 or 1, on both databases. */
export type Tables = AccountTables &
  AuthTables &
  ChatTables &
  TeamTables &
  StatsTables &
  CatalogTables &
  EmailedReplyTables &
  DeveloperTables &
  PlatformTables &
  GoogleTables &
  JobTables &
  SiteTables &
  UploadTables;
