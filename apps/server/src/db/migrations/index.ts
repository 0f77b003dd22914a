import { foundation } from './001-foundation';
import { chat } from './002-chat';
import type { Migration } from './migration';

/** Run in the order of their names. A released migration is never edited: add the next one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-foundation': foundation,
  '002-chat': chat,
};
