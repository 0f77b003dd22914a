import { foundation } from './001-foundation';
import { chat } from './002-chat';
import { team } from './003-team';
import { stats } from './004-stats';
import { catalog } from './005-catalog';
import { emailedReplies } from './006-emailed-replies';
import { developer } from './007-developer';
import { platforms } from './008-platforms';
import { operations } from './009-operations';
import { agent } from './010-agent';
import { google } from './011-google';
import type { Migration } from './migration';

/** Run in the order of their names. A released migration is never edited: add the next one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-foundation': foundation,
  '002-chat': chat,
  '003-team': team,
  '004-stats': stats,
  '005-catalog': catalog,
  '006-emailed-replies': emailedReplies,
  '007-developer': developer,
  '008-platforms': platforms,
  '009-operations': operations,
  '010-agent': agent,
  '011-google': google,
};
