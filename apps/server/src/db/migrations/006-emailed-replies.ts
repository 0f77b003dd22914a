import type { Migration } from './migration';

export const emailedReplies: Migration = () => Promise.resolve();
