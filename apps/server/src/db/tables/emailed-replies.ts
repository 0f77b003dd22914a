export type EmailedReplyTables = object;
