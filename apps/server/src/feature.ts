import type { Context } from './context';
import type { ConversationWriter } from './conversations/writer';
import type { App } from './http/app';

/** Adds a feature's routes, jobs and follow-ups. What it must stop, it stops in `onClose`. */
export type Feature = (
  app: App,
  context: Context,
  writer: ConversationWriter,
) => void | Promise<void>;
